import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { findSupportedLanguage } from "./languages";
import { LOCALES } from "./locales";

interface Formatters {
  formatDate(timestamp: string): string;
  formatMonth(timestamp: string): string;
  /** "Today", "Yesterday", or the day and month. */
  formatDay(timestamp: string, todayMs: number): string;
  formatCount(value: number): string;
  formatAverage(value: number): string;
  formatPercent(ratio: number): string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const options = { locale: LOCALES[findSupportedLanguage([i18n.language])].dateLocale };

  function formatDay(timestamp: string, todayMs: number): string {
    const ageInDays = differenceInCalendarDays(todayMs, timestamp);
    if (ageInDays === 0) return t("dates.today");
    if (ageInDays === 1) return t("dates.yesterday");
    return format(timestamp, t("dates.dayPattern"), options);
  }

  return {
    formatDay,
    formatDate: (timestamp) => format(timestamp, t("dates.datePattern"), options),
    formatMonth: (timestamp) => format(timestamp, t("dates.monthPattern"), options),
    formatCount: (value) => t("numbers.count", { value }),
    formatAverage: (value) => t("numbers.average", { value }),
    formatPercent: (value) => t("numbers.percent", { value }),
  };
}
