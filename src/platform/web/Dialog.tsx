import { useEffect, useEffectEvent, useMemo, useRef, type CSSProperties } from 'react';

import type { Dialog, DialogProps } from '../interfaces/views';

const DIALOG_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
};

function isReachable(element: Element): boolean {
  return element.isConnected && !element.closest('[inert]');
}

export function createDialog(): Dialog {
  const openersByDialog = new WeakMap<Element, Element | null>();

  /** An opener may be in a dialog that has closed since. That dialog's opener then takes focus. */
  function focusOpener(dialog: Element): void {
    const opener = openersByDialog.get(dialog);
    const parentDialog = opener?.closest('[data-dialog]');
    if (opener instanceof HTMLElement && isReachable(opener)) {
      opener.focus({ preventScroll: true });
    } else if (parentDialog && parentDialog !== dialog) {
      focusOpener(parentDialog);
    }
  }

  return function WebDialog({ isOpen, accessibilityLabel, onRequestClose, children }: DialogProps) {
    const ref = useRef<HTMLDivElement>(null);
    const requestClose = useEffectEvent(onRequestClose);
    // Read while rendering, before a field with `autoFocus` in `children` takes the focus.
    const opener = useMemo(() => (isOpen ? document.activeElement : null), [isOpen]);

    useEffect(() => {
      const dialog = ref.current;
      if (!isOpen || !dialog) return undefined;
      openersByDialog.set(dialog, opener);
      if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });

      const closeOnEscape = (event: KeyboardEvent) => {
        if (event.key === 'Escape' && !event.repeat && isReachable(dialog)) {
          event.stopImmediatePropagation();
          requestClose();
        }
      };
      document.addEventListener('keydown', closeOnEscape, { capture: true });
      return () => {
        document.removeEventListener('keydown', closeOnEscape, { capture: true });
        const { activeElement } = document;
        const hasFocusMoved =
          activeElement && activeElement !== document.body && !dialog.contains(activeElement);
        if (!hasFocusMoved) focusOpener(dialog);
      };
    }, [isOpen, opener]);

    const dialogProps = { role: 'dialog', 'aria-modal': true, 'aria-label': accessibilityLabel };
    return (
      <div ref={ref} data-dialog tabIndex={-1} style={DIALOG_STYLE} {...(isOpen && dialogProps)}>
        {children}
      </div>
    );
  };
}
