import { activityRow, addActivity, radio } from './support/activities';
import { expectAccessible } from './support/axe';
import { importSample } from './support/importing';
import { addContact, cameraPhoto, textbox } from './support/people';
import { button, personRow, setPin, tab } from './support/steps';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => setPin(page));

test('Acceptance 9: Call and text buttons', async ({ page }) => {
  await addContact(page, { Name: 'Sam', Phone: '+44 (0)20 7946-0000' });
  await personRow(page, 'Sam').click();
  await expect(button(page, 'Call')).toBeVisible();
  await expect(button(page, 'Text')).toBeVisible();
  await expect(button(page, 'E-mail')).toBeHidden();

  await button(page, 'Edit').click();
  await textbox(page, 'E-mail').fill('sam?bcc=x&y@example.com');
  await button(page, 'Save').click();
  const opened: string[] = [];
  await page.exposeFunction('open', (url: string) => opened.push(url));
  for (const name of ['Call', 'Text', 'E-mail']) await button(page, name).click();
  await expect
    .poll(() => opened)
    .toEqual(['tel:+442079460000', 'sms:+442079460000', 'mailto:sam%3Fbcc%3Dx%26y@example.com']);

  await button(page, 'Plan a date').click();
  await expect(page.getByRole('button', { name: 'Sam', pressed: true })).toBeVisible();
});

test('Acceptance 12: Delete a contact', async ({ page }) => {
  await addContact(page, { Name: 'Sam' }, [await cameraPhoto(page)]);
  await tab(page, 'Activities').click();
  await addActivity(page, { day: '2026-11-10', notes: 'Sam was late' });
  await addActivity(page, { day: '2026-11-12' });
  await tab(page, 'People').click();

  async function deleteSam() {
    await personRow(page, 'Sam').click();
    await expect(activityRow(page, 'Sam')).toHaveCount(2);
    await expect(button(page, 'Photo 1 of 1').locator('img')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toContainText('2 activities stay');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No one here yet')).toBeVisible();
  }

  await deleteSam();
  await button(page, 'Undo').click();
  await deleteSam();
  await button(page, 'Find the name').click();
  await expect(textbox(page, 'Search')).toHaveValue('Sam');
  await expect(activityRow(page)).toHaveText([/Sam was late/]);
  expect(new URL(page.url()).search).toBe('');

  await button(page, 'Back').click();
  await tab(page, 'Activities').click();
  await expect(activityRow(page, 'unknown person')).toHaveCount(2);
});

test('the editor names each problem, takes a birthday without a year, and warns of a name in use', async ({
  page,
}) => {
  await addContact(page, { Name: 'Sam' });
  await button(page, 'Add contact').click();
  await textbox(page, 'Phone').fill('12345');
  await textbox(page, 'E-mail').fill('sam@');
  await textbox(page, 'Day of birth').fill('29');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter a name/,
    /6 to 20/,
    /one address/,
    /day and the month/,
  ]);
  await expectAccessible(page);

  await textbox(page, 'Name').fill(' sam');
  await expect(page.getByText('Someone with this name is already')).toBeVisible();
  await textbox(page, 'Nickname').fill('Climber');
  await textbox(page, 'Phone').fill('');
  await textbox(page, 'E-mail').fill('');
  await button(page, 'Month of birth').click();
  await button(page, 'Feb').click();
  await button(page, 'Save').click();
  await personRow(page, 'sam Climber').click();
  await expect(page.getByText(/^(29 February|February 29)$/)).toBeVisible();
});

test('People sort, filter and merge', async ({ page }) => {
  await importSample(page);
  await addContact(page, { Name: 'Aaa', Notes: 'Likes jazz' });
  const figure = async (pattern: RegExp) =>
    (
      await personRow(page).evaluateAll((rows) => rows.map((row) => (row as HTMLElement).innerText.trim()))
    ).flatMap((label) => pattern.exec(label)?.[1] ?? []);
  const choose = async (menu: RegExp, option: string) => {
    await page.getByRole('button', { name: menu }).click();
    await radio(page, option).click();
    await expect(page.getByRole('button', { name: menu })).toHaveText(option);
    await expect(personRow(page).first()).toBeVisible();
  };
  const expectFalling = (values: number[]) => {
    expect(new Set(values).size).toBeGreaterThan(3);
    expect(values).toEqual([...values].sort((a, b) => b - a));
  };

  expectFalling((await figure(/last seen (.+?\d{4})/)).map(Date.parse));
  await expectAccessible(page);
  await choose(/^Sort by/, 'Rating');
  expectFalling((await figure(/^(\d\.\d)$/m)).map(Number));
  await choose(/^Sort by/, 'Name');
  await expect(personRow(page).first()).toContainText('Aaa');
  const [, other] = await figure(/^(.+)/);
  const [count] = await figure(/(\d+ activities)/);

  await personRow(page, 'Aaa').click();
  await button(page, 'Merge a duplicate').click();
  await textbox(page, 'The other entry').fill(other);
  await expectAccessible(page);
  await personRow(page, other).click();
  await button(page, 'Merge').click();
  await expect(page.getByText(`Likes jazz Also entered as: ${other}`)).toBeVisible();
  await expect(page.getByText('Ratings over time')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await radio(page, 'Paused').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Plan a date')).toBeVisible();
  await button(page, 'Back').click();
  await choose(/^Show/, 'Paused');
  await expect(personRow(page)).toHaveText([new RegExp(`Aaa.*${count}`)]);
});
