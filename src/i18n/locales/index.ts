import type { Locale as DateLocale } from "date-fns";
import { da } from "date-fns/locale/da";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fi } from "date-fns/locale/fi";
import { fr } from "date-fns/locale/fr";
import { nb } from "date-fns/locale/nb";
import { nl } from "date-fns/locale/nl";
import { sv } from "date-fns/locale/sv";
import type { Language } from "../languages";
import danish from "./da.json";
import german from "./de.json";
import english from "./en.json";
import spanish from "./es.json";
import finnish from "./fi.json";
import french from "./fr.json";
import norwegian from "./nb.json";
import dutch from "./nl.json";
import swedish from "./sv.json";

export type Translation = typeof english;

export const LOCALES: Record<Language, { translation: Translation; dateLocale: DateLocale }> = {
  en: { translation: english, dateLocale: enUS },
  sv: { translation: swedish, dateLocale: sv },
  nb: { translation: norwegian, dateLocale: nb },
  da: { translation: danish, dateLocale: da },
  fi: { translation: finnish, dateLocale: fi },
  de: { translation: german, dateLocale: de },
  nl: { translation: dutch, dateLocale: nl },
  fr: { translation: french, dateLocale: fr },
  es: { translation: spanish, dateLocale: es },
};
