import {library} from '../../data/Library';
import {addDays} from '../../logic/days';
import {feastOf, feastOn} from '../../logic/feastDays';
import {range} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {launch, see, seek, tap, tapEach} from '../helpers/app';
import {DAY_MS} from '../helpers/childhood';

test.each(LOCALES)('Today is complete on all 366 dates in %s', async locale => {
  const phone = await launch({at: '2028-01-01T12:00', locale});
  for (const index of range(366)) {
    const feast = feastOn(addDays('2028-01-01', index));
    const saints = library
      .all('saints')
      .filter(saint => feastOf(saint) === feast);
    const shown = [
      see('today.saint.name'),
      seek('today.secondSaint.name'),
    ].filter(Boolean);
    expect(shown.map(({props}) => props.children)).toEqual(
      saints.map(({name}) => name[locale]),
    );
    // 1 January 2028 is day 21,184.
    expect(see('today.word.term')).toHaveTextContent(
      library.all('words')[(21184 + index) % 300].term[locale],
    );
    expect(see('today.verse.text')).toHaveTextContent(
      library.all('verses')[(21184 + index) % 309].text[locale],
    );
    await phone.leaveFor(DAY_MS);
  }
  expect(see('today.streak')).toHaveTextContent(/^367/);
});

test('midnight renews Today without moving the page being read', async () => {
  const phone = await launch({at: '2027-12-24T23:59'});
  await tap('today.word');
  await phone.wait(61000);
  expect(see('word.term')).toHaveTextContent(library.all('words')[176].term.en);
  await tap('header.back');
  expect(see('today.word.term')).toHaveTextContent(
    library.all('words')[177].term.en,
  );
  expect(see('today.season')).toHaveTextContent('Christmas Day');
  expect(see('today.streak')).toHaveTextContent('2 days');
  expect(phone.storage.dataOf('usage').days['2027-12-25']).toBeUndefined();
});

test('a second saint has a star of their own', async () => {
  const phone = await launch({at: '2027-02-14T09:00'});
  await tapEach('today.secondSaint', 'saint.met', 'header.back');
  expect(Object.keys(phone.storage.dataOf('stars'))).toEqual(['valentine']);
  expect(see('today.saint.star')).toHaveTextContent('A star is waiting');
});

test('a page that throws offers a way back to Today', async () => {
  await launch();
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(library, 'get').mockReturnValue(undefined);
  await tap('today.saint');
  broken.mockRestore();
  errors.mockRestore();
  await tap('mishap.today');
  expect(see('today.saint.name')).toHaveTextContent('Saint Francis of Assisi');
});
