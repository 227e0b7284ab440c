import { useState } from "react";
import { useSelector } from "react-redux";
import { isSafariTab } from "@/services/safariTab.service";
import { selectHasRecords } from "@/store/selectors";

/** Installing comes first in a Safari tab that has no records yet, and so none to leave behind. */
export function useInstallOffer() {
  const hasRecords = useSelector(selectHasRecords);
  const [isOffered, setIsOffered] = useState(isSafariTab && !hasRecords);
  return { isOffered, decline: () => setIsOffered(false) };
}
