export const routes = [
  { name: 'Letters', getComponent: () => require('./LettersScreen.js').LettersScreen },
  { name: 'ReasonLetter', getComponent: () => require('./ReasonLetterScreen.js').ReasonLetterScreen },
  { name: 'Translation', getComponent: () => require('./TranslationScreen.js').TranslationScreen },
];
