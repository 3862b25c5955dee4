import { showToast } from "@/src/shared/state/notices";
import { serviceCall } from "@/src/shared/state/serviceCall";
import { setStringAsync } from "expo-clipboard";

export const copyText = serviceCall("copyFailed", async (text: string) =>
  showToast((await setStringAsync(text)) ? "copied" : "copyFailed"),
);
