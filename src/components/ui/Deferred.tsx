import { useDeferredValue, type ReactNode } from "react";

/** Lets the top of a screen be drawn first. What it holds follows a moment later. */
export function Deferred({
  children,
  meanwhile,
}: {
  children: ReactNode;
  meanwhile?: ReactNode;
}): ReactNode {
  const isDrawn = useDeferredValue(true, false);
  return isDrawn ? children : meanwhile;
}
