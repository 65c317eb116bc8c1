import type { KeyboardShortcuts } from '../device';

export const keyboardShortcuts: KeyboardShortcuts = {
  subscribe(key, listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      // AltGr, which Brazilian keyboards use for symbols, reports Ctrl and Alt together.
      if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
      if (event.key.toLowerCase() !== key.toLowerCase()) return;
      event.preventDefault();
      listener();
    }
    // Capture phase, because react-native-web's TextInput stops the propagation of keydown.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
