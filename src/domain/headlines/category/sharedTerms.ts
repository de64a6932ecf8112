import type { TermList } from '../text/termList';

/** Figurative and civilian senses. Each hides the shorter category terms inside it. */
export const IDIOM_TERMS: TermList = `
  trade/tariff/price/culture/bidding/legal/talent/chip war+/truce
  tech/currency/streaming/turf/class/ai/star/console/redistricting war+/truce, war of words
  war chest, tug of war, war on drugs/woke/waste/cancer/poverty/science, conflict+ of interest
  heart/panic/anxiety/asthma/shark/dog/bear/crocodile attack+
  elephant/tiger/lion/acid/personal/verbal/racist/sex/scathing attack+, attack ad+
  strike*/struck deal+/agreement/gold/balance/chord/down/tone/partnership
  strike*/struck a/an deal/agreement/balance/chord/blow/nerve, strike*/struck trade/new deal
  bird strike+, three strikes, charm offensive
  battle+/battling/fighting cancer/corruption/crime/inflation/poverty
  legal/court/custody/cancer/uphill/political/leadership/budget battle+, time bomb, photo bomb
  under fire, draw*/drew fire, fire* back/up, fire sale
  fires coach/manager/ceo/staff/workers/employees/minister/chief/director/head/top
  political/media/perfect/diplomatic storm/earthquake/tsunami/firestorm, by storm
  storm* to/into/out/off/back/past, like wildfire
  landslide win/victory/election/defeat/majority/reelection, win/wins/won landslide
  by/in landslide win/victory, by a landslide, flood/avalanche/tsunami/storm/epidemic of
  flooded with, flood* the market/zone, flood* market+, loneliness/obesity/opioid/violence epidemic
  title/goal/trophy/medal drought, market/price/crypto/stock crash*, eurofighter typhoon+
  typhoon jet+/fighter+, raf typhoon+, carolina/miami hurricanes, riot games, pussy riot
  run/runs/ran riot, protest vote+, lodge*/file* protest, rally* behind/around, campaign rally+
  eating/bipolar/stress/personality/mental disorder+, breach* of, hacked to death
  drone show+/delivery/deliveries/footage, delivery drone+, home/pitch invasion, salvation army
  nobel peace, peace prize, party/tory/labour/republican/gop/backbench rebel+/revolt
  pr/major/marketing/transfer coup, cyber monday
  immigration/fraud/corruption/drug/smuggling/tax/visa crackdown, foo fighters, death threat+
  sexual/domestic/gun/gender violence, fire ant+, bug bounty, private jet+
  in/on/by/until/since/from/for/next/last/early/late/mid march, national/trump/election rally
  rally* supporters/allies/support, offensive comment+/remark+/post+/language/coordinator
  range/deep/precision strike capability/weapons
  knife/axe/machete/hammer/car/arson/animal/wolf/leopard/homophobic/antisemitic attack+
  attack surface, flood* streets/square, flood* the streets, fans/crowds/tourists/imports flood*
  hit/hits back/out, protest note, note of protest, anti terror law+
  terror/terrorism law+/charge+/offence+/offense+, stock/market/price/bond/oil/gold/dakar/car rally+
  strike rate/price/force/partner, fighting chance/spirit/fit, fighting for/to
  fighting sexual/domestic, dirty war, war memorial/hero/veteran+, earnings/legal/social storm
  cost explosion, fight for/to, title fight, trump/president/pm fires, spark* storm/firestorm
  spark* a storm, trojan horse, rally crowd+, blue/red tsunami, storm over, flood* into
  death penalty/sentence+/row, sentenced to death
  armistice/remembrance/veterans day, post civil war, brexit/economic/fare/meme war+
  coup for, playing with fire, play* with the fire, independence day, pride march/parade
  silent march, march of silence
  war on junk/obesity/crime/corruption/plastic/inflation/cars/motorists/christmas/truth/women/journalism/press
  foot soldier+, unknown soldier, monkey/coyote/cougar/swan attack+, mma/ufc fighter+
  rsf calls/condemns, stampede for/to, flood insurance, tear+ into
  front line staff/workers/services, frontline staff/workers/services, strike+ compromise
  political attack+, battle lines, hospitality/tobacco/fashion war+, culture clash+
  strikes late/twice, rally/rallies democrats/republicans/voters, final rally
  hippo/snake/buffalo/boar/alligator/rhino attack+
`;

/** History, sport and entertainment, which count against every category. */
export const OFF_TOPIC_TERMS: TermList = `
  anniversary, commemorate*, commemoration+, remembrance, memorial, wreath+, centenary, veterans
  archaeologist+, ancient, medieval, world war, wwii, ww2, wwi, cold/vietnam/korean war, holocaust
  nazi era, years ago/on/after/later/since, decades after/later/on, historian+, football, soccer
  cricket, rugby, tennis, golf, basketball, baseball, hockey, boxing, nba, nfl, nhl, mlb, ufc, fifa
  uefa, f1, grand prix, world cup, premier/champions/nations/europa league, olympic+, championship+
  tournament, playoff+, semifinal+, semi final+, quarterback, striker, midfielder, hat trick, film+
  movie+, documentary, netflix, box office, trailer, actor, actress, singer, rapper, album, song+
  opera, novel, novelist, memoir, exhibition, artist+, comedy, comedian, oscar+, grammy+
  video game+, gaming, recipe+, fashion, horoscope, quiz, on this day, formula one/1
  musician+, overtime, innings, touchdown+, hitler, nazis, soviet era, anti soviet, century old
  bollywood, hollywood, superstar, author, motogp, la liga, laliga, bundesliga, serie a, wicket+
  t20, odi, super bowl, world series, atp, wta
  afcon, qualifier+, ligue 1, grand slam, wimbledon, nazi, auction+, statue, painting+
  sitcom, tv series, eurovision, wreck of
`;

/** Supports other evidence of a conflict or a disaster, and is none by itself. */
export const CASUALTY_TERMS: TermList = `
  kill*, killings, dead, deadly, deadliest, death+, die, dies, died, toll, bodies, martyred, slain
  wound*, injure*, casualties, victims, survivor+, fatalities, hurt, claim* lives, suffocate*
  electrocuted, perish*
`;
