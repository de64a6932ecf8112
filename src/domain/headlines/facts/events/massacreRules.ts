import { NUMBER } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

export const MASSACRE_RULES: readonly EventRule[] = [
  {
    type: 'massacre',
    patterns: [
      defineStatement(
        'Militia massacres villagers',
        1,
        'massacre*, slaughter*',
        `
          people, teenagers, students, prisoners, villagers, civilians, worshippers, residents
          children, families, protesters
        `,
      ),
      defineStatement(
        'Worshippers slaughtered in Niger',
        1,
        'villagers, civilians, worshippers, residents, children, families, protesters, tourists, students, prisoners',
        'massacred, slaughtered',
      ),
      defineReference(
        'Massacre reported in Darfur',
        2,
        'massacre, mass killing+, bloodbath',
        'reported, confirmed, under way, underway, unfolding',
      ),
      defineReference(
        'Massacre in Darfur',
        0,
        '. massacre/bloodbath/carnage in/at, new/fresh massacre',
      ),
      defineStatement(
        'Air strikes kill 1,200',
        3,
        `
          strike+, airstrike+, attack+, assault, bombing+, raid+, militia, gunmen, militants
          fighters, @actor
        `,
        'kill+/killing/massacre+/slaughter+ #1000, kill+/killing/massacre+/slaughter+ up to #1000',
      ),
      defineStatement(
        'Thousands killed in Darfur massacre',
        4,
        '#1000',
        'killed, dead',
        'massacre',
      ),
      defineReference('Darfur massacre: 2,000 dead', 0, 'massacre . #1000'),
      defineStatement(
        'Militia commits mass killings',
        1,
        'show+, commit+, carry* out, report+ of, witnesses describe',
        'mass killings/executions, massacre+',
      ),
    ],
  },
  {
    type: 'deaths',
    patterns: [
      defineStatement(
        'Rescuers dig after tremor claims 300 lives',
        0,
        `claims ${NUMBER} lives`,
      ),
      defineStatement(
        'Niger loses 71 soldiers in raid',
        0,
        'loses/lost #2/#10/#100 soldiers/troops/policemen/peacekeepers in attack/assault/ambush/raid/clash/battle',
      ),
      defineStatement(
        'Schools shut after deadly storm hits Peru',
        2,
        'deadly',
        'hits, hit, rocks, erupt+, sweep+, batter+, engulfs, rip+/tear+ through, break+ out',
      ),
    ],
    excludes: 'virus, disease, outbreak, heat, heatwave',
  },
];
