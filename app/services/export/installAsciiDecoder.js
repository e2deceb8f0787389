// fontkit creates a TextDecoder for 'ascii' as it loads, and Expo's TextDecoder on a phone accepts only UTF-8.
// ASCII is a subset of UTF-8, so the label can be translated.

function acceptsAsciiLabel() {
  try {
    return Boolean(new TextDecoder('ascii'));
  } catch {
    return false;
  }
}

if (!acceptsAsciiLabel()) {
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label, options) {
      super(label === 'ascii' ? 'utf-8' : label, options);
    }
  };
}
