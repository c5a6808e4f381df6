import {screen} from '@testing-library/react-native';
import {library} from '../../data/Library';
import {LOCALES} from '../../logic/localization';
import {see, tap, tapEach} from '../helpers/app';
import {openPage} from '../helpers/page';

function expectShown(text) {
  for (const paragraph of text.split('\n\n')) {
    expect(screen.getAllByText(paragraph)[0]).toBeOnTheScreen();
  }
}

describe.each(LOCALES)('in %s', locale => {
  test('every page and question of every story opens', async () => {
    for (const {id, pages, questionIds} of library.all('stories')) {
      const {storage} = await openPage('Story', {id}, {locale});
      for (const page of pages) {
        expectShown(page[locale]);
        await tap('story.next');
      }
      for (const questionId of questionIds) {
        const {prompt, correctIndex} = library.get('questions', questionId);
        expect(see('question.prompt')).toHaveTextContent(prompt[locale]);
        await tapEach(`answer.${correctIndex}`, 'question.next');
      }
      expect(storage.dataOf('stories')[id].lastCorrect).toBe(3);
      screen.unmount();
    }
  });

  test('every page of every lesson opens', async () => {
    for (const {id, pages} of library.all('lessons')) {
      const {storage} = await openPage('Lesson', {id}, {locale});
      for (const {text} of pages) {
        expectShown(text[locale]);
        await tap('lesson.next');
      }
      expect(storage.dataOf('lessons')[id].completed).toBe(true);
      screen.unmount();
    }
  });

  test.each([
    ['prayers', 'Prayer', 'text'],
    ['mary', 'MarianTitle', 'story'],
  ])('everything in %s opens', async (collection, route, field) => {
    for (const record of library.all(collection)) {
      await openPage(route, {id: record.id}, {locale});
      expectShown(record[field][locale]);
      screen.unmount();
    }
  });
});
