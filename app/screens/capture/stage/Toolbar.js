import { Icon, Text, Touchable, XStack } from '../../../components/index.js';
import { STAGE_COLORS } from './stageColors.js';

const MAX_LABEL_SCALE = 1.3;

/**
 * The row of tools under a Stage.
 *
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function Toolbar(props) {
  return (
    <XStack
      alignItems="center"
      justifyContent="center"
      padding="$sm"
      backgroundColor={STAGE_COLORS.background}
      {...props}
    />
  );
}

/**
 * @param {{ icon: string | import('react').ComponentType, label: string, onPress: () => void, isDisabled?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function ToolButton({ icon, label, ...props }) {
  const color = props.isDisabled ? STAGE_COLORS.inputBorder : STAGE_COLORS.color;
  return (
    <Touchable flexGrow={1} flexBasis={0} maxWidth={140} alignItems="center" gap="$xs" paddingVertical="$xs" {...props}>
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        textAlign="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
