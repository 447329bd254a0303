import { MAX_PHOTO_COUNT } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { getErrorMessage } from "../../api/error-messages";
import { openAppSettings } from "../../hooks/external-links";
import { useLostPhoto } from "../../hooks/store-form/useInterruptedForm";
import type { StoreEditor } from "../../hooks/store-form/useStoreEditor";
import { reportError } from "../../lib/error-reporting";
import { formatCount } from "../../lib/format-text";
import { showToast } from "../../state/toast";
import type { AddPhotosResult } from "../../sync/photos/form-photos";
import type { PhotoSource } from "../../sync/photos/photo-picker";
import { VIEWER_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import { PhotoGrid } from "../photos/PhotoGrid";
import { BottomSheet } from "../ui/BottomSheet";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { InlineNotice } from "../ui/InlineNotice";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { ScalePressable } from "../ui/ScalePressable";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { AddPhotoTile } from "./AddPhotoTile";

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
  unloadedPhotoCount: number;
}

export function FormPhotos({ editor, unloadedPhotoCount }: FormPhotosProps): ReactElement {
  const styles = useStyles();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [lastResult, setLastResult] = useState<AddPhotosResult & { source: PhotoSource }>();
  const { photoPaths, remainingPhotoCount, isAddingPhotos } = editor;
  const { isPhotoLost, dismissLostPhoto } = useLostPhoto();

  function addPhotos(source: PhotoSource): void {
    setIsChoosingSource(false);
    dismissLostPhoto();
    setLastResult(undefined);
    void editor.addPhotos(source).then((result) => setLastResult({ ...result, source }));
  }

  function removePhoto(path: string): void {
    setLastResult(undefined);
    editor.removePhoto(path).catch((error: unknown) => {
      reportError(error, "photo-removal");
      showToast(getErrorMessage(error), "error");
    });
  }

  function renderRemoveButton(path: string, index: number): ReactElement {
    return (
      <View style={styles.removeButton}>
        {/* After a removal the next photo's button moves under the finger. */}
        <DoubleTapGuard key={index}>
          <ScalePressable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => removePhoto(path)}
            style={styles.removeTarget}
          >
            <View style={styles.removeCircle}>
              <Icon name="x" size={16} color="white" />
            </View>
          </ScalePressable>
        </DoubleTapGuard>
      </View>
    );
  }

  const addTile = remainingPhotoCount > 0 && (
    <AddPhotoTile isBusy={isAddingPhotos} onPress={() => setIsChoosingSource(true)} />
  );

  return (
    <>
      <Section
        title="Photos"
        detail={`${photoPaths.length + unloadedPhotoCount} of ${MAX_PHOTO_COUNT}`}
      >
        <PhotoGrid
          photoPaths={photoPaths}
          placeholderCount={unloadedPhotoCount}
          renderOverlay={renderRemoveButton}
          lastTile={addTile}
        />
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
      {lastResult?.errorMessage ? (
        <InlineNotice variant="error" icon="alert-circle" message={lastResult.errorMessage} />
      ) : null}
      <BottomSheet
        isOpen={isChoosingSource}
        title="Add photo"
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
            subtitle={`Up to ${formatCount(remainingPhotoCount, "photo")}`}
            leading={<IconTile icon="image" />}
            onPress={() => addPhotos("library")}
          />
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  removeButton: { position: "absolute", top: 0, right: 0 },
  removeTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 9 },
  removeCircle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: VIEWER_COLORS.control,
  },
}));
