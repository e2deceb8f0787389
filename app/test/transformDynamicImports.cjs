// Jest runs the app as CommonJS, where import() throws, and babel-preset-expo leaves import() for Metro.
module.exports = function transformDynamicImports({ template }) {
  return {
    visitor: {
      Import({ parentPath }, { file }) {
        const [specifier] = parentPath.node.arguments;
        const toNamespace = file.addHelper('interopRequireWildcard');
        parentPath.replaceWith(
          template.expression.ast`Promise.resolve().then(() => ${toNamespace}(require(${specifier})))`,
        );
      },
    },
  };
};
