import { defineCatalog, selectPlural } from './catalog';

function describeLimitInEnglish(items: string): (count: number, limit: number) => string {
  return (count, limit) =>
    count === limit
      ? `You have ${count} ${items}, the most on the free plan.`
      : `The free plan holds ${limit} ${items}, and you have ${count}.`;
}

function describeLimitInGerman(items: string): (count: number, limit: number) => string {
  return (count, limit) =>
    count === limit
      ? `Du hast ${count} ${items}, mehr sind kostenlos nicht möglich.`
      : `Kostenlos sind ${limit} ${items} möglich, du hast ${count}.`;
}

function describeAlternativeInEnglish(
  verb: string,
  singular: string,
  plural: string,
): (count: number) => string {
  return (count) => `To make room, ${verb} ${count} ${selectPlural(count, singular, plural)}.`;
}

function describeAlternativeInGerman(
  verb: string,
  singular: string,
  plural: string,
): (count: number) => string {
  return (count) =>
    `Platz schaffst du, wenn du ${count} ${selectPlural(count, singular, plural)} ${verb}.`;
}

export const paywallStrings = defineCatalog({
  en: {
    titles: {
      activeIdeaCount: 'Room for every idea',
      eventCount: 'Room for every event',
      thoughtCount: 'Room for every thought',
      attachmentCount: 'Room for every file',
      attachments: 'Open your attachments',
      voiceToText: 'Speak instead of typing',
      archive: 'Every photo and file in one place',
      statistics: 'See what you get done',
      shareOut: 'Share the whole story',
      export: 'Export everything',
      upgrade: 'Room for everything',
    },
    limitMessages: {
      activeIdeaCount: describeLimitInEnglish('active ideas'),
      eventCount: describeLimitInEnglish('events'),
      thoughtCount: describeLimitInEnglish('thoughts'),
      attachmentCount: describeLimitInEnglish('attached files'),
    },
    featureMessages: {
      attachments: 'Opening photos, documents and recordings is part of Premium.',
      voiceToText: 'Live voice-to-text is part of Premium.',
      archive: 'The archive is part of Premium.',
      statistics: 'Statistics are part of Premium.',
      shareOut: 'Sharing an idea is part of Premium.',
      export: 'Export is part of Premium.',
      upgrade: 'Premium unlocks every feature, with no limits.',
    },
    trialEnded: 'Your free trial has ended.',
    premiumEnded: 'Premium has ended.',
    freeAlternatives: {
      activeIdeaCount: describeAlternativeInEnglish('complete', 'idea', 'ideas'),
      eventCount: describeAlternativeInEnglish('delete', 'event', 'events'),
      thoughtCount: describeAlternativeInEnglish('delete', 'thought', 'thoughts'),
      attachmentCount: describeAlternativeInEnglish('remove', 'file', 'files'),
    },
    draftKept: (title: string): string => `Your draft “${title}” is kept.`,
    benefits: {
      unlimited: 'Unlimited ideas, events and thoughts',
      attachments: 'Open attachments, with no file cap',
      voiceToText: 'Live voice-to-text',
      archive: 'Photo and file archive, statistics',
      shareOut: 'Share ideas, export everything',
    },
    planNames: { yearly: 'Yearly', monthly: 'Monthly' },
    prices: {
      yearly: (price: string): string => `${price} a year`,
      monthly: (price: string): string => `${price} a month`,
    },
    saving: (percentage: number): string => `Save ${percentage}%`,
    trialTerms: (dayCount: number, price: string): string =>
      `Free for ${dayCount} days, then ${price}. Cancel any time in the store.`,
    terms: (price: string): string => `${price}. Cancel any time in the store.`,
    unavailable: 'Subscriptions aren’t available in this version of the app.',
    plansFailed: 'Couldn’t load the plans. Check your connection.',
  },
  de: {
    titles: {
      activeIdeaCount: 'Platz für jede Idee',
      eventCount: 'Platz für jedes Ereignis',
      thoughtCount: 'Platz für jeden Gedanken',
      attachmentCount: 'Platz für jede Datei',
      attachments: 'Öffne deine Anhänge',
      voiceToText: 'Sprechen statt tippen',
      archive: 'Alle Fotos und Dateien an einem Ort',
      statistics: 'Sieh, was du schaffst',
      shareOut: 'Teile den ganzen Verlauf',
      export: 'Exportiere alles',
      upgrade: 'Platz für alles',
    },
    limitMessages: {
      activeIdeaCount: describeLimitInGerman('aktive Ideen'),
      eventCount: describeLimitInGerman('Ereignisse'),
      thoughtCount: describeLimitInGerman('Gedanken'),
      attachmentCount: describeLimitInGerman('Anhänge'),
    },
    featureMessages: {
      attachments: 'Fotos, Dokumente und Aufnahmen öffnest du mit Premium.',
      voiceToText: 'Das Live-Diktat gehört zu Premium.',
      archive: 'Das Archiv gehört zu Premium.',
      statistics: 'Die Statistik gehört zu Premium.',
      shareOut: 'Das Teilen von Ideen gehört zu Premium.',
      export: 'Der Export gehört zu Premium.',
      upgrade: 'Premium hebt alle Limits auf und schaltet alle Funktionen frei.',
    },
    trialEnded: 'Deine Testphase ist vorbei.',
    premiumEnded: 'Premium ist abgelaufen.',
    freeAlternatives: {
      activeIdeaCount: describeAlternativeInGerman('erledigst', 'Idee', 'Ideen'),
      eventCount: describeAlternativeInGerman('löschst', 'Ereignis', 'Ereignisse'),
      thoughtCount: describeAlternativeInGerman('löschst', 'Gedanken', 'Gedanken'),
      attachmentCount: describeAlternativeInGerman('entfernst', 'Anhang', 'Anhänge'),
    },
    draftKept: (title: string): string => `Dein Entwurf „${title}“ bleibt erhalten.`,
    benefits: {
      unlimited: 'Unbegrenzt Ideen, Ereignisse, Gedanken',
      attachments: 'Anhänge öffnen, ohne Dateilimit',
      voiceToText: 'Live-Diktat',
      archive: 'Foto- und Dateiarchiv, Statistik',
      shareOut: 'Ideen teilen, alles exportieren',
    },
    planNames: { yearly: 'Jährlich', monthly: 'Monatlich' },
    prices: {
      yearly: (price: string): string => `${price} pro Jahr`,
      monthly: (price: string): string => `${price} pro Monat`,
    },
    saving: (percentage: number): string => `${percentage} % sparen`,
    trialTerms: (dayCount: number, price: string): string =>
      `${dayCount} Tage gratis, danach ${price}. Jederzeit im Store kündbar.`,
    terms: (price: string): string => `${price}. Jederzeit im Store kündbar.`,
    unavailable: 'In dieser Version der App sind keine Abos verfügbar.',
    plansFailed: 'Die Abos wurden nicht geladen. Prüfe deine Verbindung.',
  },
});
