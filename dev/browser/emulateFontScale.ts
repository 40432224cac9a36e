import { Dimensions, type TextProps } from 'react-native';

/** react-native-web gives each outermost `Text` the attribute dir="auto", and renders a nested one as a span. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span[style*=font-size], input, textarea';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const animationByElement = new WeakMap<Element, Animation>();

/** Returns the props of the `Text` or `TextInput` that rendered `element`. The scaling props never reach the DOM. */
function getTextProps(element: Element): TextProps {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber: Fiber | null | undefined = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps ?? {};
    if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) return props;
    fiber = fiber.return;
  }
  return {};
}

function scaleText(element: Element, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
  if (!allowFontScaling) return;

  animationByElement.get(element)?.cancel();
  const style = getComputedStyle(element);
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  const fontSize = parseFloat(style.fontSize) * scale;
  const lineHeight = style.lineHeight === 'normal' ? 'normal' : `${parseFloat(style.lineHeight) * scale}px`;

  // A finished animation overrides the inline style and leaves it to React.
  function setFontSize(size: number): void {
    animationByElement.get(element)?.cancel();
    const keyframe = { fontSize: `${size}px`, lineHeight };
    animationByElement.set(element, element.animate(keyframe, { fill: 'forwards' }));
  }

  setFontSize(fontSize);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth)
    setFontSize(Math.floor((fontSize * element.clientWidth) / element.scrollWidth));
}

/**
 * Applies a phone's text size setting, which react-native-web lacks: `Dimensions` reports `fontScale`, and text
 * follows `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. Call it before the first render.
 */
export function emulateFontScale(fontScale: number): void {
  function scaleDescendants(root: Element): void {
    if (root.matches(TEXT_SELECTOR)) scaleText(root, fontScale);
    root.querySelectorAll(TEXT_SELECTOR).forEach((element) => scaleText(element, fontScale));
  }

  Dimensions.get('window').fontScale = fontScale;
  // This listener precedes those of `useWindowDimensions`, which receive the same object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
    requestAnimationFrame(() => scaleDescendants(document.body));
  });

  new MutationObserver((mutations) => {
    for (const { target, addedNodes, type } of mutations) {
      if (type === 'attributes' && target instanceof Element && target.matches(TEXT_SELECTOR))
        scaleText(target, fontScale);
      for (const node of Array.from(addedNodes)) if (node instanceof Element) scaleDescendants(node);
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
