import type { Phone } from '../phone';

const TARGET = 48;

/** Whatever takes a press and is smaller than a thumb. Links within an article's sentences are exempt, as in WCAG. */
export function smallTargets({ page }: Phone): Promise<string[]> {
  const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'menuitem', 'tab'].map((role) => `[role=${role}]`);
  return page
    .locator(`:is(button, a, input, textarea, ${roles}):not([data-testid=article] *, [role=switch] [inert] *)`)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          // A card may have left the list since it was found.
          .filter((control) => control.checkVisibility())
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ ariaLabel, offsetWidth, offsetHeight }) => `"${ariaLabel}" is ${offsetWidth} by ${offsetHeight}`),
      TARGET,
    );
}
