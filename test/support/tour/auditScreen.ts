import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Lists the controls without a role, a name or a 44-point target, and the content that overflows sideways. */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const controlRoles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
    const controlSelector = [
      'input',
      'textarea',
      '[tabindex="0"]',
      ...controlRoles.map((role) => `[role=${role}]`),
    ];
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const problems: string[] = [];

    function findExposedElements(selector: string) {
      return [...root.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'),
      );
    }

    function isInHorizontalScrollView(element: HTMLElement | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement)
      );
    }

    for (const control of findExposedElements(controlSelector.join())) {
      const name = control.getAttribute('aria-label') ?? control.innerText.trim();
      const description = name ? `"${name}"` : control.outerHTML.slice(0, 200);
      const isTextInput = control.matches('input, textarea');
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!isTextInput && !controlRoles.includes(control.role))
        problems.push(`${description} has no control role`);
      if (!name) problems.push(`${description} has no name`);
      if (Math.min(width, height) < minTargetSize)
        problems.push(`${description} measures ${width}×${height}`);
    }

    // react-native-web gives each outermost Text the attribute dir="auto".
    for (const text of findExposedElements('div[dir=auto], h1[dir=auto]')) {
      const { left, right } = text.getBoundingClientRect();
      const isOffScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScrollView(text);
      if (isOffScreen) problems.push(`"${text.innerText}" spans x=${left} to x=${right}`);
    }
    if (document.documentElement.scrollWidth > innerWidth) problems.push('The page scrolls sideways');
    return problems;
  }, MIN_TARGET_SIZE);
}
