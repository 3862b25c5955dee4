import { dayOf } from "@/src/shared/domain/calendarDay";
import { create } from "zustand";

export const useToday = create(() => dayOf(new Date()));

export const refreshToday = () => useToday.setState(dayOf(new Date()), true);
