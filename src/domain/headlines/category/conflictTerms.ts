import type { CategoryTerms } from './categoryTerms.types';

export const CONFLICT_TERMS: CategoryTerms = {
  decisive: `
    airstrike+, air strike+, shelling, bombardment+
    drone/missile/rocket/artillery/mortar/bomb/aerial strike+/attack+/barrage+
    suicide bomb+/bomber+/bombing+/attack+/blast+, car/truck/roadside bomb+/bombing+
    terror/terrorist/militant/jihadist/rebel/insurgent attack+/plot+/raid+
  `,
  strong: `
    ceasefire+, cease fire+, armistice
    peace talks/deal/plan/process/negotiations/agreement/proposal/accord/settlement/efforts/summit/push
    civil war, war crime+/zone+/torn/effort/live/latest/briefing/games, warzone+
    armed conflict+/group+/men/attack+/clashes/gang+/drone+, prisoner+ of war, pow+
    prisoner/hostage swap+/exchange+/deal, hostilities, ethnic cleansing, coup, coups, putsch
    mutiny, mutineers, insurgency, insurgent+, militant+, militia+, militiamen, jihadist+, jihadi+
    guerrilla+, paramilitary, paramilitaries, warlord+, peacekeeper+, counteroffensive
    counter offensive, counterattack+, ground offensive/operation+/assault/invasion
    military operation+/offensive/action/strike+/attack+/intervention/buildup/escalation/campaign/threat+/response/option+/pressure/presence/aid
    military build up
    military/naval/joint/nuclear/army/air/combat/nato drill+/exercise+/manoeuvres/maneuvers
    live fire, shelled, firefight+, gunfight+, gun battle+, gunbattle+, ied+, warplane+
    ballistic missile+, icbm+, missile test+/launch/launches/threat+
    nuclear test+/threat+/strike+/war/attack
    fire*/launch*/intercept*/downs/downed missile+/rockets/drone+/projectile+, glide/cluster bomb+
    airspace violation+/incursion+, violate* airspace, scramble* jets/fighter+
    drone incursion+/sighting+, exchange*/trade* fire/strikes, exchange of fire
    border clash/clashes/fighting/skirmish+, warning shots, settler+ attack*/violence/raid*/rampage
    naval blockade, no fly zone, chemical weapon+/attack+, houthi+, huthi+, hezbollah
    islamic state/jihad, isis, isil, daesh, iswap, qaeda, qaida, shabaab, shabab, boko haram, jnim
    m23, rapid support forces, tplf, fano, arakan army, ttp, farc, eln, pkk, codeco, africa corps
    wagner group/mercenaries, shahed+, oreshnik, iskander+, kinzhal+, atacms, arms race/embargo
    military talks/tension+/standoff/deployment+, troop deployment+/withdrawal/buildup
    combat deployment, boat strike+, strike+ on boat+/vessel+, rescue* hostages, hostage release
    international stabilisation/stabilization force, air raid+
    artillery/tank/rocket/mortar/sniper/army/israeli/missile/drone/enemy/border fire
    drones spotted/sighted, military takeover/assault
    terror/terrorism probe/charge+/investigation/offence+/suspect+, act of terror/terrorism/war
    terrorist act, seize*/board*/hijack* tanker, seize* oil tanker, military force
    tanker+/warship+/corvette/frigate struck/attacked/sunk, missile/drone alert+
    church/mosque/synagogue/grenade/embassy attack+
  `,
  moderate: `
    war, wars, wartime, warfare, warring, conflict+, truce+, fighting, invasion, invade*, offensive
    incursion+, attack*, strike, strikes, bomb*, bombings, bomber+, missile+, drone+, rockets
    artillery, mortar+, projectile+, troop+, soldier+, servicemen, service members, rebel+
    separatist+, mercenary+, fighters, combatant+, terror, terrorism, terrorist+, counterterrorism
    counter terror/terrorism, extremists, bandit+, pirates, piracy, massacre*, genocide, genocidal
    atrocity+, siege, besiege*, blockade+, ambush*, hostage+, sabotage, front line+, frontline+
    battlefield+, air defense+/defence+, interceptor+, patriots, landmine+, land mine+
    shot/shoot/shoots/shooting down, downed, intercept*, retake+, retaken, recapture*, disarm*
    disarmament, hamas, rsf, idf, irgc, revolutionary guard+, unifil, peacekeeping, settler+
    occupation, annexation, warship+, fighter jet+, aircraft carrier+, carrier strike group
    nuclear weapon+/arsenal/deterrence/deterrent/talks/warhead+, military base+, airbase+, air base+
    airspace, mobilization, mobilisation, provocation+, gunfire, grenade+
    hybrid attack+/war/warfare/threat+, gang violence/war/attack+, cartel violence
    explosive device+, assassination+, assassinate*, gunmen, clashes, skirmish+, test fire*
    occupied, captivity, conscription, conscript+, recruits, demining, buffer zone
    security guarantees, car explosion/blast, war damage
    humanitarian crisis/situation/corridor+/pause, uranium enrichment, enriched uranium
    nuclear site+/facility+/programme/program, tigray, darfur, kordofan, donbas
    claim*/take+/seize*/regain* control, maoist+, naxal+, gunboat+, seize* power
    explosions heard/rock/reported, guard ship+/vessel+, shot/shoot/shoots dead, shrapnel
    loitering munition+, naval/sea mine+, air raid alert+, martial law
    seize*/board*/hijack* ship/vessel, chinese/russian aircraft/jets/ships/vessels
    china/chinese coast guard
    strike missile+/drone+, attack drone+/submarine+/helicopter+
  `,
  weak: `
    military, army, armies, forces, navy, naval, marines, air force, nato, junta, regime, commander+
    general staff, civilian+, hit, hits, struck, target*, pound*, raid*, clash, clashed, battle*
    assault*, capture*, seize*, destroy*, repel+, advance+, blast+, explosion+, explode*, explosive+
    shot, open* fire, attacker+, assailant+, abduct*, kidnapped, kidnapping+, peace, negotiations
    negotiator+, envoy+, escalate*, escalation, tension+, threat+, threaten*, retaliate*
    retaliation, retaliatory, displace*, displacement, refugee+, flee, flees, fleeing, humanitarian
    aid, border, violence, plot+, deploy*, deployment+, drill+, exercise+, jets, tank+, submarine+
    weapon+, arms, armed, nuclear, combat, defend*, patriot, refinery+, tanker+, convoy+
    checkpoint+, hormuz, withdrawal, aggression, captive+, rubble, blackout+, gang+, cartel+, losses
    ruins, damage*, ablaze, evacuation+, evacuee+, hunger, starving, swap, standoff, stronghold+
    security forces/officials/personnel/officers, commandos, security council, hostile, enemy
    intrusion+, mediator+, shadow fleet, undersea cable+, outpost+, garrison+, barracks, resistance
    sirens, shells, ram, rams, rammed, ramming, stabbing, demolish*, vessel+, disputed, shoal, radar
    aircraft, defense/defence minister/ministry/pact/treaty, defenses, defences
    intelligence sharing, takeover, launch from, talks, negotiating, coast guard, neutralise*
    neutralize*, corvette+, frigate+, destroyer+, sank, sinks, regime change, topple*, defector+
    propaganda, settlements
  `,
  contrary: `
    contract+, procure*, procurement, acquisition, acquire*, purchase*, buy, buys, sale+, sell+
    export+, order for, unveil*, showcase*, prototype+, develop*, production, manufacture*
    manufacturer+, maker+, startup+, industry, shipyard+, shipbuilding, keel, commission*
    sea trials, modernization, modernisation, upgrade*, program, demonstrator, budget, audit
    earnings, stocks, shares, inflation, mortgage+, investor+, economy, murder+, rape, sexual
    robbery, burglary, lawsuit, midterm+, campaign ad+, crash*, accident+, select+, picks, taps
    award*, concept, variant, design+, integrate*, demo, demonstrate*, capability+, tested, testing
    successful, successfully, built, partners with, lockheed, raytheon, northrop, boeing, anduril
    general atomics/dynamics, rheinmetall, mbda, saab, hanwha, thales, bae, naval group, darpa
    road accident/crash, traffic, coach, overturn*, plunge*, ravine, drown*, collide*, collision
    capsize*, homicide+, violent crime, fuel tanker, gas cylinder/leak, impeach*, drug lord
    next gen/generation, low/lower cost, introduces, launcher+, turret+, kit
  `,
};
