import type { CategoryTerms } from './categoryTerms.types';

export const CYBER_TERMS: CategoryTerms = {
  decisive: `
    cyberattack+, cyber attack+/incident+/espionage/operation+/warfare/war/threat+/campaign+
    cyberespionage, cyberwar, cyberwarfare, ransomware, malware, spyware, hacker+, hacked
    hacktivist+, phishing, botnet+, ddos, infostealer+, data/security breach/breaches, zero day+
    supply chain attack+, ransomware/phishing/ddos/malware/wiper attack+, website+ defaced
    salt/volt/flax/silk/linen typhoon, midnight/star/forest blizzard, internet shutdown+/blackout+
  `,
  strong: `
    intrusion attempts, session theft, remote access implant, stolen records
    cyber, cybercrime+, cybercriminal+, cyberspies, cyberthreat+, cyberscam+, cyberheist+
    cyberfraud, hack, hacks, hacking, cybersecurity incident+/breach/failings/failures
    threat actor+, defacement, disclose*/confirm*/investigate*/report*/suffer* breach/breaches
    data leak+/theft/extortion/stolen/exposed/exposure, stolen data/credentials
    steal*/stole/leak+ data/credentials/passwords
    steal*/hijack* accounts/logins/secrets/tokens/crypto
    accounts/records/passwords exposed/leaked/compromised/stolen, account takeover+
    hijack* servers/devices/routers/browsers/sessions/domains, crypto/cryptocurrency heist+/theft+
    misconfigured/unsecured/exposed/unprotected database+/server+/bucket+, leak site+
    data/details/information was/were stolen/taken/leaked/exposed/accessed/compromised
    computers/servers/systems/files encrypted, network intrusion+

    security flaw+/incident/hole+/bug+/vulnerability+/patch+/fix+/advisory, emergency patch+
    critical/severity flaw+/bug+/vulnerability+, cve, rce, xss, ssrf, code execution, path traversal
    privilege escalation, sql/command/prompt/code injection, auth/authentication/mfa/security bypass
    sandbox escape, buffer overflow, zero click, patch tuesday, unpatched, pwn2own
    actively/known exploited, exploited in attacks, exploit kit+/chain+/code
    exploit/exploitation attempts, let/lets/allow+ attackers, use after free, memory corruption
    deserialization, execute/run arbitrary code

    backdoor*, trojan+, trojanized, rootkit+, bootkit+, stealer+, keylogger+, webshell+, web shell+
    cryptominer+, cryptojacking, skimmer+, smishing, vishing, clickfix, typosquatting, malvertising
    credential stuffing/theft, password spraying, sim swap+/swapping, denial of service
    brute force attack+, malicious package+/extension+/app+/code/npm/update+/ads/plugin+, dark web
    darknet, laptop farm+, bulletproof hosting, extortion gang+/group+, data wiper+/wiping
    session hijacking, dns hijacking, credential harvesting, seo poisoning
    business email compromise, initial access broker+, double extortion, remote access tool+/trojan+
    password/credential/identity/software/firmware attack+

    lockbit, shinyhunters, scattered spider, lazarus group, clop, cl0p, qilin, akira, black basta
    blackcat, rhysida, sandworm, turla, kimsuky, gamaredon, muddywater, mustang panda, apt28, apt29
    apt41, fancy/cozy bear, nso group

    cut/cuts/shut/shuts/block*/restrict* internet, shut/shuts down internet
    internet outage+/cut/restrictions/disruption+, sever*/cut/cuts fibre/fiber, mobile internet cut
    internet restored/blocked/severed, switch*/turn* off internet
    sextortion, cyberstalking, cryptocurrency/crypto hack+, pig butchering, exploited flaw+/bug+
    flaw+/bug+ exploited, poc exploit, security researcher+ find+/warn+, it worker+ scheme/fraud
    command and control server+, mfa fatigue, token theft, jailbreak attack+, side channel
    rowhammer, stalkerware, deepfake scam+/fraud
    crypto/cryptocurrency mixer+, computers/systems locked, it systems down/offline
    extortion scheme/campaign/emails, internet kill switch
  `,
  moderate: `
    breach*, exploit*, exploitation, vulnerability+, flaw+, patch*, malicious, compromised
    intrusion+, wiper+, worm+, unauthorized/unauthorised access, social engineering
    root access/privileges, password reset+, hijack* account/searches/traffic, scammer+
    scam center+/centre+/compound+, online/crypto/phone scam+/fraud
    taken/knocked/forced/systems/websites/sites offline, it outage/incident/disruption
    data/details/information/records/emails/systems accessed, seize* servers/domains
    supply chain compromise, run/execute code/commands, gain+ root/admin/system, systems down
    network disruption
    network outage+/disruptions, internal network, hijacked sites
    exposed data/records
  `,
  weak: `
    attack, attacks, attacker+, leak*, steal*, stole, stolen, theft, heist, drain*, hijack*, expose*
    extortion, ransom, bypass*, infect*, abuse*, scam+, spoof*, impersonate*, fake, rogue, implant+
    encrypts, locked out, disclose*, offline, vulnerable, takeover, take over, revoke*, state backed
    compromise, compromises, infiltrate*, dismantle*, takedown, spy on, espionage, lure+, accessed
    notify*, spies, lurk*, trick*, poison*, siphon*, exfiltrate*, harvest*, snoop*, eavesdrop*
    tamper*, wipe+, wiped, target+, targeted, shutdown, in the wild, break/breaks/broke into
    intruder+, extradite*
    locked
  `,
  setting: `
    bug+, fix/fixes, critical, incident, outage+, researchers, data, records, database+, password+
    account+, logins, secrets, token+, certificate+, mfa, oauth, customer+, users, admin+, devs
    server+, router+, firewall+, vpn+, gateway+, endpoint+, computer+, devices, systems, network+
    software, firmware, plugin+, extensions, app+, code, coding, kernel, api, php, ssh, ai agent+
    website+, email+, online, internet, cloud, browser+, crypto, cryptocurrency, defi, wallet+
    windows, linux, android, ios, macos, chrome, firefox, wordpress, github, gitlab, docker
    microsoft, google, adobe, cisco, fortinet, ivanti, citrix, sonicwall, juniper, palo alto, vmware
    veeam, oracle, sap, okta, sharepoint, salesforce, cloudflare, azure, aws, binance
    security update+, third party, supplier, vendor, provider, extension, telco+, telecom+
    bluetooth, iphone+, phones, domains, repository+, packages, saas, iot, ics, details, shoppers
    subscribers, files, inbox+, mailbox+, chatbot+, ai assistant+, appliance+, portal
    hosting, service, services, platform, installer+, update+, repo+, sdk, library, framework
    driver+, chip+
  `,
  typicalSetting: `
    cybersecurity, cisa, ncsc, apt, pegasus, npm, pypi, credential+, private/api/signing key+
    source code, ca/tls/ssl certificate+, browser/chrome extensions
    personal/customer/patient/user/employee data/information/records/info
    it/computer system+/network+, telecom/telecoms/corporate/government network+
    crypto/cryptocurrency exchange+/platform+/wallet+, card/bank/passport/login details
    chrome/windows/android/ios/linux/kernel/firmware bug+, social security numbers, active directory
    entra, microsoft 365, russia/china/korea linked group
  `,
  contrary: `
    webinar, feature+, rolls/rolling out, end of support, testing, study, lawsuit, antitrust, shares
    phone hacking, life/kitchen/travel/beauty/cleaning/money hack+, child/sexual abuse
  `,
};
