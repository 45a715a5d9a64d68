/** react-native-web presses these roles with the other key only, unlike the native elements. */
const SELECTORS_BY_KEY: Record<string, string | undefined> = {
  ' ': 'div:is([role=checkbox], [role=radio], [role=tab])',
  Enter: 'div[role=link]',
};

/** Makes Space press checkboxes, radio buttons and tabs, and Enter follow links. */
export function enableKeyboardActivation(): void {
  const clickTarget = (event: KeyboardEvent) => {
    const { target, key, repeat } = event;
    const selector = SELECTORS_BY_KEY[key];
    if (selector && target instanceof HTMLElement && target.matches(selector)) {
      event.preventDefault();
      if (!repeat) target.click();
    }
  };
  document.addEventListener('keydown', clickTarget, { capture: true });
}
