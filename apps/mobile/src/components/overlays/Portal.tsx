import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { create } from 'zustand';

/** The open overlays by id, lowest first. */
export const useOverlayStore = create(() => ({ overlays: new Map<string, ReactNode>() }));

export function setOverlay(id: string, overlay: ReactNode): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, overlay) }));
}

export function removeOverlay(id: string): void {
  const overlays = new Map(useOverlayStore.getState().overlays);
  overlays.delete(id);
  useOverlayStore.setState({ overlays });
}

/**
 * Renders its children in `OverlayHost`, above the tab bar. It replaces `Modal`, which on iOS
 * cannot open while another one is closing. It is hidden while another screen covers its own.
 */
export function Portal({ children }: PropsWithChildren) {
  return useIsFocused() ? <OverlayEntry>{children}</OverlayEntry> : null;
}

function OverlayEntry({ children }: PropsWithChildren) {
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [id, children]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}
