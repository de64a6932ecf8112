import { COUNTRY, HIT, HUGE, MANY, TAKE } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

const ATTACKERS =
  'gunmen/gunman/militants/attackers/terrorists/jihadists/insurgents/bombers/shooter+/assailants/extremists/rebels/separatists';
const VENUE = `
  hotel+, mall, shopping centre/center, school, university, college, campus, church, mosque
  synagogue, temple, concert, theatre, theater, stadium, festival, airport, nightclub, hospital
  market, resort, parliament, embassy, crowd+, worshippers, tourists, parade, train, restaurant
  cafe, trains, metro, subway, beach, museum, wedding, shrine, rally, marathon, shoppers, concertgoers
`;

export const MASS_ATTACK_RULES: readonly EventRule[] = [
  {
    type: 'massAttack',
    patterns: [
      defineStatement(
        'Gunmen storm hotel',
        2,
        ATTACKERS,
        'storm*, besiege*, seize*, hijack*, attack, open* fire, fire on',
        VENUE,
      ),
      defineStatement(
        'School under siege by militants',
        2,
        VENUE,
        'under siege/attack by, stormed by',
        ATTACKERS,
      ),
      defineStatement(
        'Truck ploughs into crowd',
        2,
        'car, truck, lorry, van, vehicle, driver, suv',
        'plough*/plow*/ram/rams/rammed/drives/driven/drove/slams into/through, rams, mows down',
        'crowd+, christmas market, parade, festival',
      ),
      defineStatement(
        'Suicide bomber targets mosque',
        2,
        'suicide bomb+/bomber+/bombing+/blast+/attack+, car/truck bomb+',
        `${HIT}/target+/rock+, rip+/tear+ through`,
        VENUE,
      ),
      defineReference(
        'Coordinated bombings in Colombo',
        1,
        'coordinated, simultaneous',
        'terror/terrorist/gun/bomb/suicide attacks, bombings, blasts',
      ),
      defineStatement(
        'Huge blast rocks Beirut',
        2,
        `${HUGE}/powerful explosion+/blast+/bomb`,
        'rock+/shake+/flatten+/devastate+, rip+/tear+ through',
        '@capital, capital',
      ),
      defineStatement(
        'Heavy fighting erupts in Khartoum',
        3,
        'heavy/fierce fighting/gunfire/clashes, battle for control',
        'erupt+/rock+/of, break+ out',
        '@capital, capital',
      ),
      defineStatement(
        'Airliner hijacked over Egypt',
        3,
        'airliner, passenger plane/jet, flight',
        'hijacked',
      ),
      defineStatement(
        'Airport rocked by explosions',
        1,
        VENUE,
        'rocked/hit by',
        'explosions, blasts, bombs, bombings, suicide',
      ),
      defineReference(
        'Enormous explosion in Beirut',
        0,
        'massive/huge/enormous/gigantic explosion/blast in/at @capital/central',
      ),
      defineStatement(
        'Twin blasts hit Ankara',
        2,
        `${HUGE}/powerful/twin bomb+/blasts/explosions/bombings`,
        `${HIT}/rock+/target+/explode+, rip+/tear+ through`,
      ),
      defineStatement(
        'Militants infiltrate Israel',
        1,
        ATTACKERS,
        'infiltrate*',
        COUNTRY,
      ),
      defineStatement(
        'Bombs explode on Madrid trains',
        3,
        'bomb+, blasts, explosions',
        'explode+, go/goes/went off, rock+, rip+/tear+ through',
        VENUE,
      ),
      defineStatement(
        'Armed men seize school',
        2,
        'armed group/men/gang',
        'storm*, seize*, besiege*',
        VENUE,
      ),
    ],
  },
  {
    type: 'massAttack',
    patterns: [
      defineStatement(
        'Bombing leaves many wounded',
        1,
        'many, #100/#1000',
        'injured, wounded, hurt',
      ),
      defineStatement('Gunmen wound many', 0, 'injure*/wound* many/#100/#1000'),
    ],
    requires: `
      suicide, car/truck bomb+, bombing+, explosions, blasts, explode, terror, terrorist
      ${ATTACKERS}
    `,
    excludes: 'gas, factory, plant, fireworks, drone+, missile+',
  },
  // Without these terms, a hostage-taking is usually a robbery.
  {
    type: 'massAttack',
    patterns: [
      defineStatement(
        'Militants take dozens hostage',
        2,
        `${TAKE}/hold+/holding/seize*`,
        `${MANY}/tourists/students/children/passengers/worshippers/guests`,
        'hostage+',
      ),
      defineStatement(
        'Hostages taken in attack on hotel',
        0,
        'hostages taken/held at/in/inside/,/., take+/taking hostages',
      ),
      defineReference(
        'Terror siege in Dhaka',
        0,
        'hostage crisis/siege at/in, terror/terrorist siege, active shooter at/in',
      ),
    ],
    requires: `
      militants, jihadists, islamists, extremists, rebels, terror, terrorist+, attack*, explosions
      shootings, hotel, embassy, theatre, theater, tourists, shooter
    `,
  },
];
