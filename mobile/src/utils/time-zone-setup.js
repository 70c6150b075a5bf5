// On iPhones, Hermes refuses zones that Apple leaves unlisted, such as Asia/Kolkata and Europe/Kyiv.
// It accepts the phone's own once it has been asked for the default.
new Intl.DateTimeFormat().resolvedOptions();
