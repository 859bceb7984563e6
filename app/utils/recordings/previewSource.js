/** A phone's player sends the header itself, and asks for the file in ranges as it plays. */
export async function previewSource(api, recording) {
  return {
    uri: api.recordingFileUrl(recording.id),
    headers: api.headers,
    overrideFileExtensionAndroid: recording.format,
  };
}
