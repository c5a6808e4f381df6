// The glossary's words that belong with each topic of the lessons.
import {idsIn} from './wordThemes';

export const TOPIC_WORDS = {
  sacraments: idsIn(`
    font holy-water confessional grace sacrament baptism confirmation eucharist
    reconciliation anointing-of-the-sick holy-orders marriage chrism
    laying-on-of-hands contrition confession absolution penance godparents
    catechumen
  `),
  mass: idsIn(`
    altar tabernacle ambo chalice paten ciborium cruets corporal purificator
    pall pyx monstrance credence-table altar-cloth candle paschal-candle
    sanctuary-lamp incense thurible altar-bell missal lectionary
    book-of-the-gospels alb chasuble stole mass liturgy procession hymn antiphon
    sign-of-the-cross greeting penitential-act sprinkling kyrie gloria collect
    reading psalm alleluia gospel homily creed universal-prayer word-of-god
    offertory collection bread wine washing-of-hands preface sanctus hosanna
    eucharistic-prayer epiclesis consecration elevation host body-of-christ
    blood-of-christ memorial sacrifice acclamation doxology amen our-father
    sign-of-peace breaking-of-bread lamb-of-god communion silence genuflection
    bow blessing dismissal
  `),
  creed: idsIn(`
    creed god trinity father son-of-god holy-spirit creator almighty lord
    most-high paraclete jesus christ messiah emmanuel saviour redeemer
    good-shepherd light-of-the-world bread-of-life alpha-and-omega incarnation
    consubstantial passion cross resurrection second-coming kingdom heaven
    eternal-life purgatory church catholic apostolic unity holiness
    communion-of-saints tradition revelation mystery truth grace mercy salvation
    mother-of-god angel
  `),
  commandments: idsIn(`
    truth sunday adoration sin temptation conscience freedom virtue faith hope
    charity prudence justice faithfulness reverence commandment neighbour
    covenant
  `),
  beatitudes: idsIn(`
    kingdom heaven holiness mercy justice fortitude humility joy peace patience
    kindness gentleness trust beatitudes
  `),
  'church-year': idsIn(`
    sunday advent advent-wreath christmas crib holy-family epiphany candlemas
    ordinary-time solemnity lent ashes palm-sunday holy-week triduum
    holy-thursday good-friday vigil easter octave ascension pentecost
    corpus-christi sacred-heart transfiguration annunciation assumption
    immaculate-conception all-saints christ-the-king
  `),
  mercy: idsIn(`
    mercy intercession forgiveness charity patience kindness generosity
    compassion neighbour alms service hospitality works-of-mercy
  `),
};
