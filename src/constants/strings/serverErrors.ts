import { defineCatalog } from './catalog';

export const serverErrorStrings = defineCatalog({
  en: {
    byReason: {
      unreachable: 'We can’t reach the server. Check your connection and try again.',
      'wrong-credentials': 'That address and password don’t match. Try again, or use a code.',
      'email-in-use': 'This address already has an account. Sign in with a password or a code.',
      'weak-password': 'That password is too easy to guess. Choose a longer one.',
      'wrong-code': 'That code doesn’t match. Check it and try again.',
      'code-expired': 'That code has expired. Send yourself a new one.',
      'too-many-attempts': 'Too many wrong codes. Send yourself a new one.',
      'resend-too-soon': 'We’ve only just sent a code. Wait a moment before asking for another.',
      'daily-code-limit': 'No more codes today. Use Google or a password, or try again tomorrow.',
      'caller-throttled': 'Too many attempts. Wait a few minutes and try again.',
      'email-not-sent': 'We couldn’t send the e-mail. Check the address and try again.',
      'account-disabled': 'This account has been disabled, so it can’t be used to sign in.',
      'account-deleted': 'This account was deleted. Sign in again to start a new one.',
      'signed-out': 'Your session has ended. Sign in again, then retry.',
    },
    unexpected: 'Something went wrong. Your notes are safe. Please try again.',
  },
  de: {
    byReason: {
      unreachable: 'Der Server ist nicht erreichbar. Prüfe die Verbindung und versuche es erneut.',
      'wrong-credentials':
        'Adresse und Passwort passen nicht zusammen. Versuche es erneut oder nutze einen Code.',
      'email-in-use':
        'Zu dieser Adresse gibt es schon ein Konto. Nutze dein Passwort oder einen Code.',
      'weak-password': 'Dieses Passwort ist zu leicht zu erraten. Wähle ein längeres.',
      'wrong-code': 'Der Code stimmt nicht. Prüfe ihn und versuche es erneut.',
      'code-expired': 'Der Code ist abgelaufen. Fordere einen neuen an.',
      'too-many-attempts': 'Zu viele falsche Codes. Fordere einen neuen an.',
      'resend-too-soon': 'Wir haben gerade erst einen Code gesendet. Warte einen Moment.',
      'daily-code-limit':
        'Heute gibt es keine weiteren Codes. Nutze Google oder ein Passwort, oder versuche es morgen.',
      'caller-throttled': 'Zu viele Versuche. Warte ein paar Minuten und versuche es erneut.',
      'email-not-sent':
        'Die E-Mail ließ sich nicht senden. Prüfe die Adresse und versuche es erneut.',
      'account-disabled': 'Dieses Konto wurde gesperrt. Die Anmeldung ist nicht möglich.',
      'account-deleted': 'Dieses Konto wurde gelöscht. Melde dich erneut an, um neu zu beginnen.',
      'signed-out': 'Deine Sitzung ist abgelaufen. Melde dich neu an und versuche es dann erneut.',
    },
    unexpected: 'Etwas ist schiefgelaufen. Deine Notizen sind sicher. Versuche es bitte erneut.',
  },
});
