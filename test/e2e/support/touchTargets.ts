import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
/** The DOM does not show `hitSlop`, which brings a control of this size to 48 dp on a phone. */
const HIT_SLOP_ALLOWANCE = 4;

const CONTROL_SELECTOR = [
  'a[href], button, input, textarea, select',
  ...['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'option'].map(
    (role) => `[role="${role}"]`,
  ),
].join(', ');

/** Resolves to a description of each displayed control that is too small for a thumb. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility({ visibilityProperty: true }) &&
            !control.closest('[aria-hidden="true"], [inert]') &&
            getComputedStyle(control).pointerEvents !== 'none' &&
            // The offset size ignores transforms, such as a zoom or a running animation.
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map((control) => {
          const label = control.ariaLabel ?? control.textContent;
          return `"${label}" is ${control.offsetWidth} × ${control.offsetHeight}`;
        }),
    MIN_TARGET_SIZE - HIT_SLOP_ALLOWANCE,
  );
}
