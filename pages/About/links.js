/** The only pages that the in-app browser may open. */
export const LINKS = {
  holySee: {
    en: 'https://www.vatican.va/content/vatican/en.html',
    fr: 'https://www.vatican.va/content/vatican/fr.html',
    es: 'https://www.vatican.va/content/vatican/es.html',
  },
  catechism: {
    en: 'https://www.vatican.va/archive/ENG0015/_INDEX.HTM',
    fr: 'https://www.vatican.va/archive/FRA0013/_INDEX.HTM',
    es: 'https://www.vatican.va/archive/catechism_sp/index_sp.html',
  },
};
