/** Of several controls alike, it takes the last, as a drawer's lies on top. */
export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}
