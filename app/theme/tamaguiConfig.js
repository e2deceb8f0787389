import { createTamagui, createTokens } from '@tamagui/core';
import { THEMES } from './themes.js';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens.js';

export const tamaguiConfig = createTamagui({
  // Tamagui requires a default token, named `true`, in each scale.
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.lg },
    size: { target: MIN_TARGET_SIZE, true: MIN_TARGET_SIZE },
    radius: { ...RADIUS, true: RADIUS.input },
    zIndex: { true: 0 },
  }),
  themes: THEMES,
  settings: { disableSSR: true, styleCompat: 'react-native' },
});
