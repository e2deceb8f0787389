import { styled, View } from '@tamagui/core';

export const YStack = styled(View, { flexDirection: 'column', position: 'relative' });
export const XStack = styled(View, { flexDirection: 'row', position: 'relative' });
export const Divider = styled(View, { height: 1, backgroundColor: '$divider' });
