import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = 'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

/** Fails on a serious axe violation, a touch target under 44 points, or text outside the viewport's width. */
export async function expectAccessibleScreen(page: Page): Promise<void> {
  expect.soft(await findSeriousViolations(page), 'axe violations').toEqual([]);
  expect.soft(await findSmallTargets(page), 'small touch targets').toEqual([]);
  expect.soft(await findOverflowingTexts(page), 'overflowing texts').toEqual([]);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.innerText),
      MIN_TARGET_SIZE,
    );
}

function findOverflowingTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true, hasText: /\S/ })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => element.getBoundingClientRect().right > window.innerWidth)
        .map((element) => element.innerText),
    );
}
