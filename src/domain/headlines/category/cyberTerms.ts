import type { CategoryTerms } from './categoryTerms.types';

export const CYBER_TERMS: CategoryTerms = {
  decisive: `
    cyberattack+, cyber attack+/incident+/espionage/operation+/warfare/war/threat+/campaign+
    cyberespionage, cyberwar, cyberwarfare, ransomware, malware, spyware, hacker+, hacked
    hacktivist+, phishing, botnet+, ddos, infostealer+, data/security breach/breaches, zero day+
    supply chain attack+, ransomware/phishing/ddos/malware/wiper attack+
    salt/volt/flax/silk/linen typhoon, midnight/star/forest blizzard, internet shutdown+/blackout+
  `,
  strong: `
    cyber, cybercrime+, cybercriminal+, cyberspies, cyberthreat+, cyberscam+, hack, hacking
    data leak+/theft/extortion/stolen/exposed/exposure, stolen data/credentials
    steal*/stole/leak* data/credentials/passwords, security flaw+/incident/hole+/bug+/vulnerability+
    critical flaw+/bug+/vulnerability+, severity flaw+/bug+/vulnerability+, cve, rce, code execution
    privilege escalation, sql/command/prompt/code injection, auth/authentication/mfa/security bypass
    sandbox escape, backdoor*, trojan+, trojanized, rootkit+, bootkit+, stealer+, keylogger+
    webshell+, web shell+, cryptominer+, cryptojacking, skimmer+, smishing, vishing, clickfix
    credential stuffing/theft, password spraying, sim swap+/swapping, denial of service
    account takeover+, patch tuesday, actively exploited, exploited in attacks, unpatched
    threat actor+, dark web, darknet, pwn2own, zero click, crypto/cryptocurrency heist+/theft+
    malicious package+/extension+/app+/code/npm/update+/ads/plugin+, lockbit, shinyhunters
    scattered spider, lazarus group, clop, cl0p, qilin, akira, sandworm, turla, kimsuky, apt28
    apt29, apt41, fancy bear, nso group, cut/cuts/shut/shuts/block*/restrict* internet
    shut/shuts down internet, internet outage+/cut/restrictions/disruption+
    cybersecurity incident+/breach/failings/failures, disclose*/confirm* breach/breaches
    website+ defaced, defacement, hijacked email
    steal*/hijack* accounts/logins/secrets/tokens/crypto, laptop farm+, bulletproof hosting
    extortion gang+/group+, exploit kit+/chain+/code
    accounts/records/passwords exposed/leaked/compromised/stolen, let/lets/allow+ attackers
    exploit/exploitation attempts, hijack* servers/devices/routers/browsers/sessions/domains
  `,
  moderate: `
    breach*, exploit*, exploitation, vulnerability+, flaw+, patch*, cybersecurity, cisa, ncsc
    malicious, compromised, intrusion+, credential+, wiper+, worm+, apt, npm, pypi, pegasus
    security update+, scam center+/centre+/compound+, online scam+/fraud
    unauthorized/unauthorised access, scammer+, root access/privileges, hacks
  `,
  weak: `
    attack, attacks, attacker+, bug+, data, leak*, steal*, stole, stolen, theft, hijack*, expose*
    extortion, bypass*, infect*, abuse*, fix/fixes, scam+, spoof*, server+, router+, firewall+, vpn+
    software, plugin+, firmware, password+, accounts, database+, website+, email+, online, devices
    systems, network+, token+, records, crypto, cryptocurrency, customer+, users, admins, critical
    encrypt*, windows, linux, android, ios, macos, chrome, wordpress, github, microsoft, cisco
    fortinet, ivanti, citrix, sonicwall, vmware, oracle, sap, sharepoint, salesforce, logins
    secrets, mfa, oauth, api, cloud, browser+, wallet+, impersonate*, implant+, disclose*, offline
    ai agent+, devs, fake, app+, internet, code, coding, php, extensions, cloudflare, endpoint+
  `,
  contrary: `
    webinar, feature+, rolls/rolling out, life hack+, phone hacking, testing, end of support, study
  `,
};
