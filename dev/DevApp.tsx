import { Toaster } from "burnt/web";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { App } from "@/App";
import { applyControls } from "./controls";
import { DevControl } from "./DevControl";
import type { Rig } from "./rig";

export function DevApp({ rig }: { rig: Rig }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [isApplying, setIsApplying] = useState(false);

  // The app is taken down meanwhile, so each change is met as a fresh launch.
  const apply = async (name: string, value: string): Promise<void> => {
    setIsOpen(false);
    setIsApplying(true);
    await applyControls(rig, { [name]: value });
    setIsApplying(false);
  };

  return (
    <>
      {isApplying ? null : <App services={rig.services} />}
      <Pressable
        role="button"
        aria-label="Dev control"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
      {isOpen ? <DevControl rig={rig} onApply={apply} onClose={() => setIsOpen(false)} /> : null}
      <Toaster position="top-center" />
    </>
  );
}

const styles = StyleSheet.create({
  // It fits in the screens' gutter, so it covers nothing.
  handle: {
    position: "absolute",
    top: "50%",
    left: 0,
    width: 12,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: "gray",
    opacity: 0.5,
  },
});
