// Locators and steps for the browse screens. Role locators skip the screens that are covered.

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true })

export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true })

export const getField = (scope, label) => scope.getByLabel(label, { exact: true })

/** A root, tile, row or section heading. Its accessible name is `name`, then any details. */
export const getEntry = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}(,|$)`) })

export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true })

export const getVisibleByTestId = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true })

export const getBreadcrumb = (page) => page.getByRole('navigation', { name: 'Breadcrumb' })

export const getBreadcrumbSegments = (page) => getBreadcrumb(page).getByTestId('breadcrumb-segment')

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

/** Presses a root, then each directory or file in `names`. */
export async function openEntries(page, ...names) {
  for (const name of names) await getEntry(page, name).click()
}

/** Opens the menu of a root or item, and returns its dialog. */
export async function openMenu(page, name) {
  await getEntry(page, name).click({ button: 'right' })
  return page.getByRole('dialog')
}

/** Returns the rendered items' names in display order, and section headings as "[name]". */
export function readListedNames(page) {
  return getVisibleByTestId(page, /^(item-cell|section-heading)$/).evaluateAll((elements) =>
    elements
      .map((element) => ({ element, box: element.getBoundingClientRect() }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ element }) => {
        const [name] = element.ariaLabel.split(', ')
        return element.dataset.testid === 'item-cell' ? name : `[${name}]`
      }),
  )
}
