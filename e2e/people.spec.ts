import { activityRow, addActivity, radio } from './support/activities';
import { expectAccessible } from './support/axe';
import { importFile, importSample } from './support/importing';
import { addContact, addNote, cameraPhoto, textbox } from './support/people';
import { button, heading, personRow, setPin, tab, unlock } from './support/steps';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => setPin(page));

test('Acceptance 9: Call and text buttons; then a namesake is entered and merged', async ({ page }) => {
  await test.step('each button shows when its field is filled', async () => {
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
    await button(page, 'Back').click();
    await button(page, 'Edit').click();
    await textbox(page, 'Day of birth').fill('4');
    await button(page, 'Month of birth').click();
    await button(page, 'May').click();
    await button(page, 'Save').click();
    // The editor has a status too.
    await expect(button(page, 'Save')).toBeHidden();
    await radio(page, 'Ended').click();
    await expect(radio(page, 'Ended')).toBeChecked();
    await button(page, 'Back').click();
  });

  await test.step('the editor names each problem, takes any digits, and warns of a name in use', async () => {
    await button(page, 'Add contact').click();
    await textbox(page, 'Name').fill('\u200b');
    await textbox(page, 'Phone').fill('12345');
    await textbox(page, 'E-mail').fill('sam@');
    await textbox(page, 'Day of birth').fill('۲۹');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([
      /Enter a name/,
      /6 to 20/,
      /one address/,
      /day and the month/,
    ]);
    await expectAccessible(page);

    await textbox(page, 'Phone').fill('555-1234 / 555-9876');
    await expect(page.getByText('That looks like two numbers')).toBeVisible();
    await textbox(page, 'Name').fill(' sam');
    await expect(page.getByText('Someone with this name is already')).toBeVisible();
    await textbox(page, 'Nickname').fill('Climber');
    await textbox(page, 'Phone').fill('۰۹۱۲۳۴۵۶۷۸۹');
    await textbox(page, 'E-mail').fill('');
    await button(page, 'Month of birth').click();
    await button(page, 'Feb').click();
    await button(page, 'Save').click();
    await personRow(page, 'sam · Climber').click();
    await expect(page.getByText(/^(29 February|February 29)$/)).toBeVisible();
    await expect(page.getByText('09123456789')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a merge tells namesakes apart, asks which status is right, and keeps what differs', async () => {
    await personRow(page, 'sam · Climber').click();
    await button(page, 'Merge a duplicate').click();
    await textbox(page, 'The other entry').fill('sa');
    await expectAccessible(page);
    await personRow(page, 'Sam').click();
    await expect(page.getByText('Merge Sam (+44 (0)20 7946-0000) into sam (Climber)?')).toBeVisible();
    await button(page, 'Merge').click();
    await expect(page.getByRole('alert')).toHaveText('Choose a status.');
    await page.getByRole('dialog').getByRole('radio', { name: 'Ended' }).click();
    await button(page, 'Merge').click();
    await expect(page.getByText(/Other phone: \+44.*\s+Other birthday: (4 May|May 4)$/)).toBeVisible();
    await expect(radio(page, 'Ended')).toBeChecked();
  });
});

test('Acceptance 12: Delete a contact', async ({ page }) => {
  await addContact(page, { Name: 'Sam Jones', Nickname: 'Sammy' }, [await cameraPhoto(page)]);
  await tab(page, 'Activities').click();
  await addActivity(page, { people: ['Sam Jones'], day: '2026-11-10', notes: 'Sam was late' });
  await addActivity(page, { people: ['Sam Jones'], day: '2026-11-12', notes: 'Sammy paid' });
  await tab(page, 'People').click();

  async function deleteSam() {
    await expect(activityRow(page, /late|paid/)).toHaveCount(2);
    await expect(button(page, 'Photo 1 of 1').locator('img')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toContainText('with 1 photo. 2 activities stay');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }

  await personRow(page, 'Sam').click();
  await deleteSam();
  await expect(page.getByText('No one here yet')).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, 'Search').click();
  await textbox(page, 'Search').fill('jones');
  await button(page, 'Sam Jones · Sammy').click();
  await expect(button(page, 'Plan a date')).toBeVisible();
  await deleteSam();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await button(page, 'Find the name').click();
  await expect(textbox(page, 'Search')).toHaveValue('Sam Jones Sammy');
  await expect(activityRow(page)).toHaveText([/Sammy paid/, /Sam was late/]);
  expect(new URL(page.url()).search).toBe('');
  await button(page, 'Back').click();
  await expect(textbox(page, 'Search')).toHaveValue('jones');
  await button(page, 'Back').click();
  await button(page, 'Search').click();
  await expect(textbox(page, 'Search')).toHaveValue('');

  await button(page, 'Back').click();
  await tab(page, 'Activities').click();
  await expect(activityRow(page, 'unknown person')).toHaveCount(2);
});

test('People says who is next, and a profile remembers', async ({ page }) => {
  const content = `Date,People,Notes,Overall,Would see again
2026-11-21,Ana,,,
2026-11-01,Ana,${'We talked until they closed. '.repeat(9)}The end.,5,yes
2026-11-09,Ben,,4,yes
2026-10-01,Cy,,4,yes
2026-11-15,Dev,,2,no
2026-05-01,Eve,,3,
2026-04-01,Flo,,3,`;
  await importFile(page, { name: 'dates.csv', content });
  await tab(page, 'People').click();
  const expectNames = (...names: string[]) =>
    expect(personRow(page)).toHaveText(names.map((name) => new RegExp(`^${name}`)));

  await test.step('plans, then the longest wait, then the rest', async () => {
    await expectNames(
      'Ana5.0Next: in 3 days',
      'Cy',
      'Ben4.01 activity · last seen 9 days ago',
      'Dev',
      'Eve',
      'Flo',
    );
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'Planned',
      'Would see again',
      'Everyone else',
    ]);
  });

  await test.step('two taps end a match, and the long unseen are tidied together', async () => {
    await personRow(page, 'Dev').click();
    await radio(page, 'Ended').click();
    await expect(radio(page, 'Ended')).toBeChecked();
    await button(page, 'Back').click();
    await button(page, 'Tidy up, 2').click();
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await button(page, 'Mark ended').click();
    await expectNames('Ana', 'Cy', 'Ben');
    await button(page, 'Ended 3').click();
    await expectNames('Ana', 'Cy', 'Ben', 'Dev.*Ended', 'Eve.*Ended', 'Flo.*Ended');
    await button(page, 'Undo').click();
    await expectNames('Ana', 'Cy', 'Ben', 'Eve3.01', 'Flo3.01', 'Dev.*Ended');
  });

  await test.step('a note outlives a lock while it is half typed, and is edited, deleted and brought back', async () => {
    await personRow(page, 'Ana').click();
    await addNote(page, 'Rude to the waiter', 'Red flag');
    await button(page, 'Add a note').click();
    await expect(textbox(page, 'Note')).toBeFocused();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(/Write a line/);
    await textbox(page, 'Note').fill('Plays the cel');
    await page.clock.fastForward('06:00');
    await unlock(page);
    await expect(textbox(page, 'Note')).toHaveValue('Plays the cel');
    await button(page, 'Save').click();

    await tab(page, 'People').click();
    await personRow(page, 'Ana .*Next: in 3 days Plays the cel').click();
    const note = page.getByRole('button', { name: /Plays the cel/ });
    await note.click();
    await textbox(page, 'Note').fill('Plays the cello');
    await button(page, 'Save').click();
    await note.click();
    await button(page, 'Delete').click();
    await expect(button(page, 'Plan a date')).toBeVisible();
    await expect(note).toBeHidden();
    await button(page, 'Undo').click();
    await expect(note).toContainText('Plays the cello');
  });

  await test.step('Before you go has the flags and the latest words, with a way to read on', async () => {
    await page.getByRole('button', { name: /^Next: in 3 days/ }).click();
    await expect(heading(page, 'Before you go')).toBeVisible();
    const shown = (text: string) => page.getByText(text).filter({ visible: true });
    for (const text of ['Rude to the waiter', 'Plays the cello']) await expect(shown(text)).toBeVisible();
    await expect(shown('The end.')).toBeHidden();
    await page.getByRole('button', { name: /Read on$/ }).click();
    await expect(shown('The end.')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('Search finds a note, and Discreet hides it there, in People and on the profile', async () => {
    await button(page, 'Search').click();
    await textbox(page, 'Search').fill('waiter');
    await expect(button(page, 'Ana Rude to the waiter')).toBeVisible();
    await button(page, 'Back').click();
    await tab(page, 'Activities').click();
    await button(page, 'Discreet').click();
    await tab(page, 'People').click();
    await expect(personRow(page, 'Ana')).not.toContainText('cello');
    await button(page, 'Search').click();
    await textbox(page, 'Search').fill('waiter');
    await button(page, 'Ana').click();
    await expect(button(page, 'Plan a date')).toBeVisible();
    const written = page.getByText(/waiter|cello|We talked/).filter({ visible: true });
    await expect(written).toHaveCount(0);
    await button(page, 'Show what Discreet hides').click();
    await expect(written).toHaveCount(4);
  });
});

test('People sort and filter, and a long history has its drift', async ({ page }) => {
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
  const DAYS = { day: 1, week: 7, month: 30, year: 365 };

  await choose(/^Sort by/, 'Last seen');
  const waits = await figure(/last seen (\d+ (day|week|month|year))/);
  expectFalling(waits.map((wait) => -parseInt(wait) * DAYS[wait.split(' ')[1]]));
  await choose(/^Sort by/, 'Rating');
  expectFalling((await figure(/^(\d\.\d)$/m)).map(Number));
  await choose(/^Sort by/, 'Name');
  await expect(personRow(page).first()).toContainText('Aaa');
  const [, other] = await figure(/^(.+)/);
  const [count] = await figure(/(\d+ activities)/);

  await personRow(page, 'Aaa').click();
  await button(page, 'Merge a duplicate').click();
  await textbox(page, 'The other entry').fill(other);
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
