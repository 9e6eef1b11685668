const threeTimes = (text: string) => `<p>${text}</p>`.repeat(3);

/** Model-written, and each longer than a teaser. */
export const WALLS = {
  consent: threeTimes(`We and our 214 partners use cookies and similar technologies to store and read information on
    your device. With your consent, we process data such as your address and what you read, in order to show
    personalised ads and content, to measure how they perform, and to improve our products. Some of them rely on a
    legitimate interest, to which you can object. Choose "Accept all" to agree, or "Manage settings" to decide for each
    purpose. You can change your mind at any time through the link at the foot of every page.`),
  germanConsent: threeTimes(`Lesen Sie weiter wie gewohnt, mit Werbung und Tracking. Dafür speichern wir und unsere
    Partner Cookies auf Ihrem Gerät und verarbeiten personenbezogene Daten. Ihre Einwilligung können Sie jederzeit
    widerrufen. Mehr dazu steht in der Datenschutzerklärung, die Sie am Ende jeder Seite finden.`),
  frenchPaywall: threeTimes(`La suite est réservée à nos abonnés. Abonnez-vous dès aujourd'hui pour lire tous nos
    articles en illimité et sans publicité, sur le site comme dans l'application. Vous avez déjà un compte ?
    Connectez-vous. L'offre est sans engagement, et peut être résiliée à tout moment.`),
  signIn: threeTimes(`Sign in to go on reading. New here? Create a free account in under a minute, and get five stories
    a month, our morning letter and the crossword. Subscribers read everything, on every device. If you have forgotten
    your password, we will send you a link to choose another.`),
};
