export { default as en } from './en.json';
export { default as ja } from './ja.json';
export { default as ne } from './ne.json';
export { default as vi } from './vi.json';
export { default as zh } from './zh.json';
