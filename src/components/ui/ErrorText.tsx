import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text } from "./Text";
import { useAnnouncement } from "./use-announcement";

export function ErrorText({ text, ...rest }: TextProps & { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Text role="alert" variant="strong" ink="extreme" {...rest}>
      {text}
    </Text>
  );
}
