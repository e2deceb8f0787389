// Jest runs the app as CommonJS, where import() throws, and babel-preset-expo leaves import() for Metro.
module.exports = function transformDynamicImports({ template }) {
  return {
    visitor: {
      Import({ parentPath }) {
        const [specifier] = parentPath.node.arguments;
        parentPath.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${specifier}))`);
      },
    },
  };
};
