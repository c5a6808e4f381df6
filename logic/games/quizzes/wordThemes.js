// Every word of the glossary has a theme, which decides where its wrong choices come from.
export const idsIn = text => text.trim().split(/\s+/);

/** These can be told from their own kind, as a mitre can from a stole. */
export const PLAIN_THEMES = {
  things: idsIn(`
    altar tabernacle ambo sanctuary nave sacristy chapel cathedral basilica
    bell-tower pew kneeler font holy-water confessional stained-glass statue
    icon crucifix organ chalice paten ciborium cruets corporal purificator pall
    pyx monstrance credence-table altar-cloth candle paschal-candle
    sanctuary-lamp incense thurible altar-bell missal lectionary
    book-of-the-gospels alb chasuble stole cincture dalmatic cope mitre crosier
    cassock relic bread wine advent-wreath crib ashes medal chrism catechism
    manna dove fish vine wheat halo
  `),
  feasts: idsIn(`
    sunday advent christmas holy-family epiphany candlemas ordinary-time lent
    palm-sunday triduum holy-thursday good-friday vigil easter octave ascension
    pentecost corpus-christi sacred-heart transfiguration annunciation
    assumption immaculate-conception all-saints christ-the-king visitation
    passover last-supper
  `),
  people: idsIn(`
    angel pope bishop priest deacon altar-server reader choir sacristan
    catechist parish diocese godparents catechumen monk religious-sister
    missionary patron-saint martyr apostle evangelist prophet patriarch magi
  `),
  scripture: idsIn(`
    bible old-testament new-testament epistle parable miracle jerusalem
    bethlehem nazareth calvary temple
  `),
};

/** These shade into their own kind, as Saviour does into Redeemer. Some have two themes. */
export const IDEA_THEMES = {
  worship: idsIn(`
    mass liturgy procession hymn antiphon sign-of-the-cross greeting
    penitential-act sprinkling kyrie gloria collect reading psalm alleluia
    gospel homily creed universal-prayer word-of-god offertory collection
    washing-of-hands preface sanctus hosanna eucharistic-prayer epiclesis
    consecration elevation host body-of-christ blood-of-christ memorial
    sacrifice acclamation doxology amen our-father sign-of-peace
    breaking-of-bread lamb-of-god communion silence genuflection bow blessing
    dismissal real-presence transubstantiation rosary hail-mary angelus
    magnificat stations-of-the-cross novena litany pilgrimage jubilee prayer
    adoration praise thanksgiving intercession intention meditation vespers
    blessed-sacrament sacrament baptism confirmation eucharist reconciliation
    anointing-of-the-sick holy-orders marriage laying-on-of-hands bread-of-life
    jesus christ passion mystery confession absolution penance reverence peace
    alms service unity assembly solemnity holy-week
  `),
  belief: idsIn(`
    god trinity father son-of-god holy-spirit creator almighty lord most-high
    paraclete jesus christ messiah emmanuel saviour redeemer good-shepherd
    light-of-the-world bread-of-life alpha-and-omega incarnation consubstantial
    passion cross resurrection second-coming kingdom heaven eternal-life
    purgatory church catholic apostolic unity holiness communion-of-saints
    tradition revelation mystery truth grace mercy salvation providence soul
    image-of-god mother-of-god lamb-of-god word-of-god body-of-christ gospel
    conscience christian saint disciple laity people-of-god assembly covenant
    holy-week
  `),
  living: idsIn(`
    sin temptation conscience contrition confession absolution penance
    forgiveness conversion freedom virtue faith hope charity prudence justice
    fortitude temperance wisdom humility joy peace patience kindness gentleness
    faithfulness generosity compassion reverence trust commandment beatitudes
    neighbour alms service hospitality witness mission works-of-mercy vocation
    mercy holiness grace truth reconciliation penitential-act sacrifice
    christian saint disciple covenant
  `),
};

const holding = (themes, id) =>
  Object.keys(themes).filter(theme => themes[theme].includes(id));

export const themesOf = id => ({
  plain: holding(PLAIN_THEMES, id),
  ideas: holding(IDEA_THEMES, id),
});
