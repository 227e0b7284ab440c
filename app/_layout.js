import { Stack } from "expo-router";
import { Provider, useDispatch } from "react-redux";
import { Frame } from "@/components/shell/Frame";
import { InstallScreen } from "@/components/shell/InstallScreen";
import { ProblemScreen } from "@/components/shell/ProblemScreen";
import { StorageBanners } from "@/components/shell/StorageBanners";
import { backToPractice } from "@/services/navigation.service";
import { useInstallOffer } from "@/hooks/useInstallOffer";
import { useStorage } from "@/hooks/useStorage";
// Imported for its listener, which must be added before the router's own.
import "@/services/browserBack.service";
import { appStore } from "@/store/appStore";
import { abandonSession } from "@/store/drillActions";

const SCREEN_OPTIONS = { headerShown: false };

function RenderError({ retry }) {
  return (
    <ProblemScreen
      title="Something went wrong"
      hint="Your answers and questions are still there."
      action="Back to Practice"
      onAction={() => {
        backToPractice();
        retry();
      }}
    />
  );
}

/** The last resort, for an error in a layout. Trying again draws every screen afresh. */
export function ErrorBoundary({ retry }) {
  return (
    <Frame>
      <ProblemScreen
        title="Something went wrong"
        hint="Your saved records are still there."
        action="Try again"
        onAction={retry}
      />
    </Frame>
  );
}

function Screens() {
  const dispatch = useDispatch();
  const install = useInstallOffer();
  if (install.isOffered) return <InstallScreen onCarryOn={install.decline} />;
  return (
    <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={RenderError}>
      {/* However a drill is left, the tabs come back, and its session cannot be carried on. */}
      <Stack.Screen name="(tabs)" listeners={{ focus: () => dispatch(abandonSession()) }} />
    </Stack>
  );
}

function OnceLoaded() {
  const storage = useStorage();
  if (storage.phase === "loading") return null;
  if (storage.phase === "unreadable") {
    return (
      <ProblemScreen
        title="Could not read your saved records"
        hint="Nothing has been changed or deleted."
        action="Try again"
        onAction={storage.retryRead}
        otherAction="Carry on without saving"
        onOtherAction={storage.turnSavingOff}
      />
    );
  }
  return (
    <>
      <StorageBanners storage={storage} />
      <Screens />
    </>
  );
}

export default function RootLayout() {
  return (
    <Provider store={appStore()}>
      <Frame>
        <OnceLoaded />
      </Frame>
    </Provider>
  );
}
