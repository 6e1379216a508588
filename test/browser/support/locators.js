export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByLabel(name, { exact: true });

export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });

/** Text on the screen in front. Those below it in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Answers the question that the app is asking. */
export const answer = (page, name) => button(page.getByRole('alertdialog'), name).click();
