import type { CategoryTerms } from './categoryTerms.types';

export const CONFLICT_TERMS: CategoryTerms = {
  decisive: `
    airstrike+, air strike+/attack+, shelling, bombardment+
    drone/uav/missile/rocket/artillery/mortar/bomb/aerial strike+/attack+/barrage+
    suicide bomb+/bomber+/bombing+/attack+/blast+, car/truck/roadside bomb+/bombing+
    terror/terrorist/militant/jihadist/islamist/rebel/insurgent attack+/plot+/raid+/shooting/act
  `,
  strong: `
    roadside blast+/explosion+, bomber task force, pla aircraft/warplanes/ships/drills
    is/isis inspired, armed forces clash*, ceasefire violation+
    ceasefire+, cease fire+, armistice, hostilities, civil war, warzone+, armed conflict+
    conflict zone+, ukraine/ukrainian settlement
    peace talks/deal/plan/process/negotiations/agreement
    peace proposal/accord/settlement/treaty/summit/push
    war crime+/zone+/effort/live/latest/briefing/games/dead/plan+, declare* war, act of war
    prisoner+ of war, pow+, prisoner/hostage swap+/exchange+/deal/release, ethnic cleansing, coup
    coups, putsch, mutiny, mutineers, military takeover, end* the war, war powers
    army/military has taken charge/control/over, army/military takes charge/control/over

    armed group+/men/attack+/clashes/gang+, insurgency, insurgent+, militant+, militancy, militia+
    militiamen, jihadist+, jihadi+, guerrilla+, paramilitaries, warlord+, peacekeeper+, houthi+
    huthi+, hezbollah, islamic state/jihad, isis, isil, daesh, iswap, iskp, is group
    terror/terrorist group+/cell+/network+, qaeda, qaida, shabaab, shabab, boko haram, jnim, m23
    fdlr, codeco, rapid support forces, splm, tplf, fano, arakan army, tnla, mndaa, knla, ttp, farc
    eln, pkk, polisario, abu sayyaf, africa corps, wagner group/mercenaries, saudi led
    resistance forces/fighters/group+, stabilisation/stabilization/suppression force
    islamist/jihadist/terrorist/terror motive/link+, ramming attack+, rebels/militants/gunmen hack*
    aussom, atmis, minusca

    counteroffensive, counter offensive, counterattack+
    ground offensive/operation+/assault/invasion
    military operation+/offensive/action/strike+/attack+/assault/intervention/escalation/campaign
    russian/ukrainian/israeli/iranian strike+/attack+/raid+/bombing+/offensive/invasion, shelled
    firefight+, gunfight+, gun battle+, gunbattle+, ied+, air raid+, glide/cluster bomb+
    artillery/tank/rocket/mortar/sniper/army/israeli/missile/drone/enemy/friendly/border fire
    fire*/intercept*/down/downs/downed missile+/rockets/drone+/uav+/projectile+
    exchange*/trade* fire/strikes/attacks, exchange of fire, warning shots, unprovoked firing
    border clash/clashes/fighting/skirmish+/standoff/firing, heavy/fierce/renewed/intense fighting
    settler+ attack*/violence/raid*/rampage, chemical weapon+/attack+, boat strike+
    church/mosque/synagogue/grenade/embassy attack+/shooting/bombing, act of terror/terrorism
    terror/terrorism probe/investigation, strike+ on boat+/vessel+, seize*/board*/hijack* tanker
    seize* oil tanker, tanker+/warship+ struck/sunk, infiltration bid/attempt, suicide vest
    killed in action, tanker+/ship/vessel/warship+/corvette/frigate attacked/hijacked/torpedoed
    military buildup/threat+/response/option+/pressure/presence/aid/talks/tension+/standoff
    military/troop/combat deployment+, troop withdrawal/buildup, military/troop build up
    military/naval/joint/nuclear/army/air/combat/nato drill+/exercise+/manoeuvres/maneuvers
    live fire, icbm+, missile test+/launch/launches/threat+/alert+
    nuclear test+/threat+/strike+/war/attack, airspace violation+/incursion+, violate* airspace
    scramble* jets/fighter+, jets scrambled, drone incursion+/sighting+/alert+/incident+
    drones spotted/sighted, naval blockade, no fly zone, arms embargo
    fire*/launch*/test* ballistic/cruise/hypersonic, ballistic missiles, deterrence exercise+
    troop presence/numbers/levels/pullout/drawdown
    send*/sent/station*/withdraw*/pull*/commit+ troops, show of force, military force
    military/army raid+, tanks/troops advance/storm, forces/troops shell, artillery duel+
    unidentified/mystery/suspicious/suspected drone+
    combat operations, nuclear testing/doctrine, nuclear/atomic arms, military deterrence
    coalition of the willing, dirty bomb, bomb plot, double tap
    soldiers/troops/peacekeepers/convoy attacked/ambushed, army/military kills/shells/bombs
    mass casualty attack, human shield+, child soldier+, war criminal+, drone war/warfare
    air war/campaign, bombing campaign/attempt, proxy war, sabre/saber rattling, state of war
    nerve agent+/gas, sarin
    terror/terrorist/terrorism threat+/suspect+, gun attack+, rule* out force
  `,
  moderate: `
    juntas, call up, reservist+, contingent, sappers, clearing mines, joint staff/chiefs
    pull*/fall+/fell back from, under attack, seal* off town/village/camp, claim* killing
    war, wars, wartime, warring, conflict+, truce+, fighting, invasion, invade*, offensive
    incursion+, attack*, strike, strikes, bomb*, bombings, bombard*, clashes, skirmish+, gunfire
    shootout+, barrage, firing on/at, gun/guns/gunned down, blown/blew up, blows up
    cross border raid+/fire/firing, ground push, retaliatory
    clash/clashes with army/troops/soldiers, abducted, mass abduction+/kidnapping+
    drone crash*/debris/fragments/wreckage, massacre*, genocide, genocidal, atrocity+, siege
    besiege*, blockade+, ambush*, sabotage, retake+, retaken, recapture*, liberate*, encircle*
    overrun+, claim*/take+/seize*/regain* control, seize* power, taken/took power, overthrow*
    overthrew, shot/shoot/shoots/shooting down, downed, intercept*, test fire*, heavy losses
    explosions/blasts heard/rock/reported, explosive device+, car explosion/blast, projectile+
    shrapnel, landmine+, land/naval/sea/limpet mine+, unexploded, demining, assassination+
    assassinate*, seize*/board*/hijack* ship/vessel, hybrid attack+/war/warfare/threat+
    gray/grey zone, gang violence/war/attack+, anti gang, cartel violence, come+/came under fire
    car ramming, shells hit/land+, troops/soldiers/forces kill/killed, security operation+
    combing/clearance operation+, blow up, blowing up, mass grave+, level* homes, bulldoze*
    bulldozers, pupils/students/schoolchildren/villagers/worshippers/dozens kidnapped
    armed/explosive/stray drone+

    rebel+, rebellion, separatist+, mercenary+, paramilitary, fighters, combatant+, armed factions
    invaders, occupiers, terror, terrorism, terrorist+, counterterrorism, counter terror/terrorism
    extremists, islamists, bandit+, banditry, pirates, piracy, gunmen, hostage+, captivity, hamas
    rsf, idf, irgc, sdf, revolutionary guard+, maoist+, naxal+, settler+, unifil, monusco, unmiss
    peacekeeping, union/un mission, partisans, saboteur+

    front line+, frontline+, occupation, occupied, annexation, annex*, yellow line
    buffer/demilitarized/demilitarised zone, dmz, line of control, loc, demarcation/median line
    adiz, airspace, provocation+, lock* radar, radar lock, exchange* prisoners, border tension+
    mobilization, mobilisation, conscription, conscript+, martial law, disarm*, disarmament
    security guarantees, humanitarian crisis/situation/corridor+/pause/access, air raid alert+
    nuclear talks/deal/site+/facility+/programme/program, enriched uranium, denuclearization
    denuclearisation, arms race, arms package/shipment+/supplies, weapons test+
    chinese/russian aircraft/jets/ships/vessels, china/chinese coast guard, tigray, tigrayan, darfur
    kordofan, fasher, donbas, west bank, enrichment, depose*, non state weapons, children deported
    deported children, evacuation warning+, forceful/military measures
    bioweapon+, biological weapon+, radar site+/system+/station, strait of hormuz, hormuz strait
    extrajudicial, crimes against humanity, territorial waters/concessions, eastern flank, article 5
    war machine/economy, shell+ island/town/village/city
    crimea/crimean/kerch bridge
    military service/draft/ties/cooperation, rearmament, rearm*, plan+/plot+ to attack, led forces
    elite forces, ethnic armed, forced displacement, spy/smuggling balloon+
    defence/defense guarantee+, cede* territory/land
    gunman
  `,
  weak: `
    junta, regime, general staff, civilian+, hit, hits, struck, targets, targeting, pound*, raid*
    clash, clashed, battle*, assault*, capture*, seize*, destroy*, repel+, advance+, advancing
    retreat+, fall of, blast+, explosion+, explode*, explosive+, shot, open* fire, shells, attacker+
    assailant+, kidnap+, kidnapped, kidnapping+, captive+, behead*, stabbing, ram, rams, rammed
    ramming, neutralise*, neutralize*, demolish*, demolition+, sank, sinks, peace, talks
    negotiations, negotiating, negotiator+, envoy+, mediator+, brokered, swap, escalate*, escalation
    tension+, threat+, threaten*, retaliate*, retaliation, aggression, hostile, enemy, standoff
    ultimatum, disputed, intrusion+, plot+, violence, regime change, topple*, takeover, resistance
    propaganda, intelligence sharing, security council, deploy*, deployment+, drill+, withdraw*
    withdrawal, defend*, border, checkpoint+, convoy+, stronghold+, outpost+, garrison+, barracks
    settlements, gang+, cartel+, recruits, security forces/officials/personnel/officers, displace*
    displacement, refugee+, flee, flees, fled, fleeing, evacuation+, evacuee+, humanitarian, aid
    hunger, starving, rubble, ruins, damage*, ablaze, blackout+, sirens, losses, refinery+, tanker+
    shadow fleet, undersea/subsea cable+, hormuz, shoal, war torn/hit/ravaged, target, patriot
    fight, crossfire, oust*, foil*, torched, eliminate*, jamming, prisoners, remains of
    without heating/heat, sea cable+, water cannon+, presence, patrol*, pullout, infiltrate*, sunk
    deter, deterrence, provoke*, abduct, abducts, abduction+, hammer*, pummel+, slaughter*, storming
    buildup, boards, boarded, cross/crosses/crossed into, bullet+, close+/closing in on, treaty
    enmity, from their homes, uproot*, defect+, encounter, neutralization, reinforcements, detonate*
    wreckage, oversees, safe passage, baltic cable+, cable damage/cut+, frontier, arson
    negotiate, concessions, reconstruction, starvation, tents, spying, capitulation
    surrender, reprisal+, detonation, sinking, mediate*, mediation, diplomacy
    worshippers, friday prayers, pull* out
  `,
  setting: `
    military, army, armies, forces, navy, naval, marines, air force, coast guard, commandos, nato
    commander+, defense/defence minister/ministry/pact/treaty, defenses, defences, exercise+, combat
    jets, aircraft, tank+, submarine+, corvette+, frigate+, destroyer+, vessel+, radar, airfield+
    weapon+, arms, armed, nuclear, fighter, gendarmes, checkpost+, pentagon, carrier, base, bases
    defense, defence, brigade+, battalion+, launcher+, munitions, ammunition
    patrol vessel+/boat+/ship+/aircraft, border guard+, helicopter+, rifle+, militaries, generals
    colonel, sniper+, warhead+
  `,
  typicalSetting: `
    troop+, soldier+, servicemen, service members, missile+, drone+, uav+, rockets, artillery
    mortar+, grenade+, bomber+, warplane+, fighter jet+, warship+, gunboat+, guard ship+/vessel+
    aircraft carrier+, carrier strike group, air defense+/defence+, interceptor+, patriots, shahed+
    oreshnik, iskander+, kinzhal+, atacms, himars, tomahawk+, loitering munition+
    strike missile+/drone+/fighter+, attack drone+/submarine+/helicopter+/jet+/aircraft/craft
    nuclear weapon+/arsenal/deterrence/deterrent/warhead+, military base+, airbase+, air base+
    battlefield+, warfare, rocket launcher+, us/foreign/government/coalition/special forces
    us/second/third carrier, nuclear force+, migs, sukhoi+, geran+, fpv, gunship+, howitzer+
  `,
  contrary: `
    contract+, procure*, procurement, acquisition, acquire*, purchase*, buy, buys, sale+, sell+
    export+, order for, unveil*, showcase*, prototype+, develop*, production, manufacture*
    manufacturer+, maker+, startup+, industry, shipyard+, shipbuilding, keel, commissions
    commissioned, sea trials, modernization, modernisation, upgrade*, program, demonstrator, selects
    picks, taps, award*, concept, variant, design+, integrate*, demo, demonstrate*, capability+
    tested, testing, successful, successfully, built, partners with, introduces, debuts
    next gen/generation, low/lower cost, turret+, kit, platforms, payload+, vtol, modular
    containerized, autonomous, lockheed, raytheon, northrop, boeing, anduril, sikorsky
    general atomics/dynamics, rheinmetall, mbda, saab, hanwha, thales, bae, naval group, darpa
    kongsberg, aselsan, fincantieri, navantia

    budget, audit, earnings, stocks, inflation, mortgage+, investor+, economy, turnout, runoff
    presidential election+, election fraud, campaign ad+, campaigning, democracy, impeach*

    murder+, rape, sexual, robbery, burglary, theft, lawsuit, homicide+, violent crime, drug lord
    scam+, fraud, hitman, crash*, accident+, road accident/crash, traffic, coach, overturn*, plunge*
    ravine, drown*, collide*, collision, capsize*, fuel tanker, gas cylinder/leak, midterm+
    sheriff, collapses, press freedom, reporter+, bullying, graft, corruption
    bribe+, bribery, embezzlement, prize, scholarship+, tourism, dies at/aged, ai, trade
    oil price+/rises/falls/jumps/slips/steady, crude, dollar, bond yields, wall street
    missile/arms/submarine/jet/drone/fighter deal+, offshore patrol vessel+
    stampede, crush, pile up, dam+ burst+, husband, wife, boyfriend, girlfriend, oil production
    opec, spy claims, tariff+, visa+
    candidates, drug smuggling, narco, influencer, viral
  `,
};
