import { Banner } from "./Banner";

const NOT_SAVED = "Could not save — try again";
const FULL = "Storage is full. Delete feedback, questions or mistakes to make room.";

/** All that the app has to say about saving, above every screen. */
export function StorageBanners({ storage }) {
  return (
    <>
      {storage.isSavingOff && (
        <Banner
          tone="warning"
          message="Nothing is being saved"
          detail="What you do now is gone when the app closes."
        />
      )}
      {storage.writeFailed && (
        <Banner
          tone="wrong"
          message={NOT_SAVED}
          detail={storage.isFull && FULL}
          action="Try again"
          onAction={storage.retryWrite}
        />
      )}
      {storage.wasRefused && !storage.writeFailed && (
        <Banner tone="wrong" message={NOT_SAVED} detail="The last change was not valid." />
      )}
      {storage.damage && (
        <Banner
          tone="warning"
          message={
            storage.damage === "keptAside"
              ? "Some saved records were damaged and have been kept aside. The rest are here."
              : "Some saved records are damaged or missing. The rest are here."
          }
          action="OK"
          onAction={storage.dismissDamage}
        />
      )}
    </>
  );
}
