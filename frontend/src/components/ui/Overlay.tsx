import { type ReactNode, useEffect } from "react";
import { Modal, type ModalProps } from "react-native";
import { holdOverlay } from "../../services/overlays";

interface Props extends Pick<ModalProps, "onShow" | "children"> {
  label: string;
  onClose: () => void;
}

/** The one way to cover the screen. It is open for as long as it is mounted. */
export function Overlay({ label, onClose, ...props }: Props): ReactNode {
  useEffect(() => holdOverlay(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
      {...props}
    />
  );
}
