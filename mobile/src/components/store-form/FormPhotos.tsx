import { MAX_PHOTO_COUNT } from "@awning/contract";
import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, type View } from "react-native";
import { getErrorMessage } from "../../api/error-messages";
import { openAppSettings } from "../../hooks/external-links";
import { useLostPhoto } from "../../hooks/store-form/useInterruptedForm";
import type { StoreEditor } from "../../hooks/store-form/useStoreEditor";
import { reportError } from "../../lib/error-reporting";
import { formatCount } from "../../lib/format-text";
import { showToast } from "../../state/toast";
import type { AddPhotosResult } from "../../sync/photos/form-photos";
import type { PhotoSource } from "../../sync/photos/photo-picker";
import { SPACING } from "../../theme/dimensions";
import { PhotoGrid } from "../photos/PhotoGrid";
import { AppText } from "../ui/AppText";
import { BottomSheet } from "../ui/BottomSheet";
import { IconTile } from "../ui/IconTile";
import { InlineNotice } from "../ui/InlineNotice";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { AddPhotoTile } from "./AddPhotoTile";
import { PhotoActions } from "./PhotoActions";

const DENIED_ACCESS_TEXTS: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: "Camera access is off",
    message:
      "To take photos, open Settings and allow Awning to use the camera. You can still save this store without photos.",
  },
  library: {
    title: "Photo access is off",
    message:
      "To choose photos, open Settings and allow Awning to access your photos. You can still save this store without them.",
  },
};

interface FormPhotosProps {
  editor: StoreEditor;
  flaggedPaths: readonly string[] | undefined;
  ref: Ref<View>;
}

export function FormPhotos({ editor, flaggedPaths, ref }: FormPhotosProps): ReactElement {
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [replacedPath, setReplacedPath] = useState<string | null>(null);
  const [lastResult, setLastResult] = useState<AddPhotosResult & { source: PhotoSource }>();
  const { photoPaths, unloadedPhotoCount, remainingPhotoCount, isAddingPhotos } = editor;
  const { isPhotoLost, dismissLostPhoto } = useLostPhoto();
  const errorMessage = [...new Set(lastResult?.errors.map(getErrorMessage))].join(" ");

  function addPhotos(source: PhotoSource): void {
    setIsChoosingSource(false);
    dismissLostPhoto();
    setLastResult(undefined);
    const task = replacedPath
      ? editor.replacePhoto(source, replacedPath)
      : editor.addPhotos(source);
    void task.then((result) => setLastResult({ ...result, source }));
  }

  function removePhoto(path: string): void {
    setLastResult(undefined);
    editor.removePhoto(path).catch((error: unknown) => {
      reportError(error, "photo-removal");
      showToast(getErrorMessage(error), "error");
    });
  }

  function chooseSource(path: string | null): void {
    setReplacedPath(path);
    setIsChoosingSource(true);
  }

  function renderActions(path: string, index: number): ReactElement {
    return (
      <PhotoActions
        index={index}
        isFlagged={flaggedPaths?.includes(path) ?? false}
        isReplacing={isAddingPhotos && path === replacedPath}
        isPickerBusy={isAddingPhotos}
        onReplace={() => chooseSource(path)}
        onRemove={() => removePhoto(path)}
      />
    );
  }

  const addTile = remainingPhotoCount > 0 && (
    <AddPhotoTile isBusy={isAddingPhotos} onPress={() => chooseSource(null)} />
  );

  return (
    <>
      <Section
        ref={ref}
        title="Photos"
        detail={`${photoPaths.length + unloadedPhotoCount} of ${MAX_PHOTO_COUNT}`}
      >
        <PhotoGrid
          photoPaths={photoPaths}
          placeholderCount={unloadedPhotoCount}
          renderOverlay={renderActions}
          lastTile={addTile}
        />
        <AppText variant="label" color="tertiary" style={styles.hint}>
          Shopfront first, then the inside and the licence.
        </AppText>
      </Section>
      {isPhotoLost && (
        <InlineNotice
          variant="warning"
          icon="camera-off"
          title="Take that photo again"
          message="Your phone closed Awning before the photo was saved. Everything else you entered is still here."
        />
      )}
      {lastResult?.isPermissionDenied && (
        <InlineNotice variant="warning" icon="lock" {...DENIED_ACCESS_TEXTS[lastResult.source]}>
          <TextButton label="Open Settings" onPress={openAppSettings} />
        </InlineNotice>
      )}
      {errorMessage ? (
        <InlineNotice variant="error" icon="alert-circle" message={errorMessage} />
      ) : null}
      <BottomSheet
        isOpen={isChoosingSource}
        title={replacedPath ? "Replace photo" : "Add photo"}
        onClose={() => setIsChoosingSource(false)}
      >
        <RowGroup>
          <ListRow
            title="Take photo"
            leading={<IconTile icon="camera" />}
            onPress={() => addPhotos("camera")}
          />
          <ListRow
            title="Choose from library"
            subtitle={replacedPath ? null : `Up to ${formatCount(remainingPhotoCount, "photo")}`}
            leading={<IconTile icon="image" />}
            onPress={() => addPhotos("library")}
          />
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
