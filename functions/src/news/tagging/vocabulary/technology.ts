import type { Vocabulary } from './vocabulary';

export const technology: Vocabulary = {
  sections: `technology, tech, gadgets, computing, software, hardware, internet, cybersecurity, ai, apps,
    artificial intelligence, technik, technologie, tecnologia, netzwelt`,

  sure: `software, firmware, malware, spyware, ransomware, adware, phishing, botnet, antivirus, anti-virus, firewall,
    cyberattack, cyber attack, cybersecurity, cybercrime, cyber, hacker, data breach, zero-day, security flaw,
    security hole, encryption, encrypt, password, open source, source code, operating system, browser, search engine,
    smartphone, smartwatch, laptop, desktop, supercomputer, computer, computing, processor, microchip, microprocessor,
    chipset, motherboard, graphics card, hard drive, flash memory, touchscreen, broadband, wi-fi, wifi, bluetooth,
    router, modem, gadget, artificial intelligence, machine learning, neural network, language model, chatbot, deepfake,
    facial recognition, virtual reality, augmented reality, metaverse, file-sharing, peer-to-peer, net neutrality,
    domain name, instant messaging, data centre, data center, 3d printing, quantum computer, spammer, programmer,
    iPhone, iPhones, iPad, iPod, iPods, iMac, MacBook, macOS, iOS, AirPods, Android, Linux, Unix, Ubuntu, Firefox,
    Mozilla, Internet Explorer, JavaScript, GitHub, Gmail, ChatGPT, OpenAI, Anthropic, DeepMind, Xbox, PlayStation,
    Nintendo, USB, CPU, GPU, SSD, VPN, VoIP, RFID, API, LLM, OLED, 3g, 4g, 5g, 6g`,

  likely: `technology, tech, hi-tech, high-tech, internet, web, website, online, digital, app, email, e-mail, spam, blog,
    blogger, server, database, algorithm, robot, robotic, automation, self-driving, driverless, autonomous vehicle,
    wireless, mobiles, mobile phone, cell phone, cellphone, handset, handheld, headset, headphones, earbuds, wearable,
    hardware, chip, semiconductor, electronics, console, video game, computer game, gamer, gaming, esports, hack,
    social network, streaming service, emoji, keyboard, printer, pixel, megapixel, gigabyte, bandwidth, networking,
    blockchain, biometric, high-definition, music player, media player, voice assistant, smart home, coding, user,
    Microsoft, Google, Facebook, WhatsApp, Snapchat, Yahoo, AOL, Intel, AMD, Nvidia, Qualcomm, IBM, Cisco, Dell, HP,
    Lenovo, Samsung, Huawei, Xiaomi, Nokia, Motorola, Toshiba, Adobe, Symantec, McAfee, Skype, Wikipedia, Reddit,
    LinkedIn, Dropbox, Cloudflare, Red Hat, Waymo, iTunes, Blu-ray, Siri, Zuckerberg, Bill Gates, Tim Cook, Sam Altman,
    Silicon Valley, AI, PC, PCs, OS, VR, ISP, ISPs, GPS, LCD, MP3, AWS`,

  doubleNames: `Apple, Windows, Mac, Chrome, Java, Python, Meta, Oracle, Kindle, Alexa, BlackBerry, Zoom, IT`,

  hints: `phone, mobile, device, data, network, net, virtual, download, upload, update, upgrade, patch, bug, flaw, virus,
    worm, trojan, vulnerability, privacy, security, platform, developer, code, cloud, storage, memory, search, site, tool,
    tablet, camera, screen, display, battery, sensor, drone, smart, electronic, beta, version, feature, unveil, launch,
    startup, innovation, patent, piracy, outage, glitch, social media, telecom, messaging, system, portable, DVD,
    Twitter, Instagram, TikTok, YouTube, Amazon, Sony, Uber, Tesla, Musk, eBay, FCC`,
};
