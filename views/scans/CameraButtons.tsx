// The round controls drawn over the camera. They are the same in light and dark mode.
import { useTranslation } from "react-i18next";

import { Icon, Spinner, Text, Touchable, YStack, type IconName } from "@/components/ui";

const DISABLED_OPACITY = 0.4;

interface ButtonProps {
  disabled?: boolean;
  onPress: () => void;
}

interface CameraButtonProps extends ButtonProps {
  icon: IconName;
  label: string;
  role?: "button" | "switch";
  hasCaption?: boolean;
  isActive?: boolean;
}

export function CameraButton({ icon, label, hasCaption, isActive, ...props }: CameraButtonProps) {
  const size = hasCaption ? 48 : 44;
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-checked={props.role === "switch" ? isActive : undefined}
      alignItems="center"
      gap={4}
      minWidth={hasCaption ? 72 : size}
      opacity={props.disabled ? DISABLED_OPACITY : 1}
    >
      <YStack
        width={size}
        height={size}
        alignItems="center"
        justifyContent="center"
        borderRadius="$round"
        backgroundColor={isActive ? "$white" : "$scrim"}
      >
        <Icon name={icon} size={22} color={isActive ? "black" : "white"} />
      </YStack>
      {hasCaption && (
        <Text variant="caption" color="$white">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function ShutterButton({ isBusy, disabled, onPress }: ButtonProps & { isBusy: boolean }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("scans.camera.shutter")}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      padding={4}
      borderWidth={4}
      borderColor="$white"
      borderRadius="$round"
      opacity={disabled ? DISABLED_OPACITY : 1}
    >
      <YStack
        width={56}
        height={56}
        alignItems="center"
        justifyContent="center"
        borderRadius="$round"
        backgroundColor="$white"
      >
        {isBusy && <Spinner color="black" />}
      </YStack>
    </Touchable>
  );
}
