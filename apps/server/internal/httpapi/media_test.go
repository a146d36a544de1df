package httpapi

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
)

func padJPEG(t testing.TB, byteCount int) []byte {
	content := createJPEG(t)
	return append(content, make([]byte, byteCount-len(content))...)
}

func TestPhotoOf10MBIsStored(t *testing.T) {
	phone := newTestServer(t).signUp()
	_, photo := phone.storeRideWithPhoto()
	content := padJPEG(t, maxPhotoBytes)

	phone.sendPhoto(photo.ID, content).requireStatus(http.StatusNoContent)

	requireEqual(t, true, bytes.Equal(content, phone.getPhoto(photo.ID).body))
}

func TestPhotoOver10MBWithoutAContentLengthIsRefused(t *testing.T) {
	phone := newTestServer(t).signUp()
	_, photo := phone.storeRideWithPhoto()
	chunkedBody := io.MultiReader(bytes.NewReader(padJPEG(t, maxPhotoBytes+1)))

	response := phone.sendRequest(http.MethodPost, "/media?id="+photo.ID.String(), chunkedBody)

	response.requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestRefusedUploadKeepsTheStoredPhoto(t *testing.T) {
	phone := newTestServer(t).signUp()
	_, photo := phone.storeRideWithPhoto()

	phone.sendPhoto(photo.ID, []byte("\xff\xd8\xff<script>")).requireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)

	requireEqual(t, createJPEG(t), phone.getPhoto(photo.ID).body)
}

func TestRefusedUploadLeavesNoTemporaryFile(t *testing.T) {
	server := newTestServer(t)
	phone := server.signUp()
	_, photo := phone.storeRideWithPhoto()

	phone.sendPhoto(photo.ID, []byte("\xff\xd8\xff<script>")).requireStatus(http.StatusUnsupportedMediaType)

	requireEqual(t, 1, len(server.listMediaFiles()))
}

func TestNoteAcceptsNoFile(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	note := editRecord(newRidePhoto(ride.ID), func(data *api.MediaData) { data.Kind = api.MediaKindNote })
	phone.storeRecords(ride, note)

	phone.sendPhoto(note.ID, createJPEG(t)).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRideDeletedDuringAnUploadLeavesNoFile(t *testing.T) {
	server := newTestServer(t)
	phone := server.signUp()
	ride, photo := phone.storeRideWithPhoto()
	upload := phone.startStalledRequest("/media?id="+photo.ID.String(), createJPEG(t))

	phone.storeRecords(newTombstone(ride))

	requireEqual(t, http.StatusGone, upload.finishBody())
	requireEqual(t, nil, server.listMediaFiles())
}

func TestInterruptedUploadIsNotStored(t *testing.T) {
	server, ride := newTestServer(t), newRide()
	phone, photo := server.signUp(), newRidePhoto(ride.ID)
	phone.storeRecords(ride, photo)
	upload := phone.startStalledRequest("/media?id="+photo.ID.String(), createJPEG(t))

	require.NoError(t, upload.connection.CloseWrite())

	requireEqual(t, http.StatusBadRequest, upload.readStatus())
	requireEqual(t, nil, server.listMediaFiles())
}
