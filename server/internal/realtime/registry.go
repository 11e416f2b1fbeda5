package realtime

import (
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// registry routes signals to authenticated sockets. It holds sockets only while the listener is
// connected, so a client that stays connected has missed no signal.
type registry struct {
	mutex sync.Mutex
	// socketsByUserID is nil while the listener is disconnected.
	socketsByUserID map[uuid.UUID][]*socket
}

func (r *registry) acceptSockets() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.socketsByUserID = map[uuid.UUID][]*socket{}
}

// rejectSockets disconnects every socket, and refuses new ones until acceptSockets.
func (r *registry) rejectSockets() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, sockets := range r.socketsByUserID {
		for _, socket := range sockets {
			socket.disconnect(errUnavailable)
		}
	}
	r.socketsByUserID = nil
}

func (r *registry) addSocket(added *socket) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.socketsByUserID == nil {
		return errUnavailable
	}
	userID := added.session.UserID
	r.socketsByUserID[userID] = append(r.socketsByUserID[userID], added)
	return nil
}

func (r *registry) removeSocket(removed *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := removed.session.UserID
	if remaining := lo.Without(r.socketsByUserID[userID], removed); len(remaining) > 0 {
		r.socketsByUserID[userID] = remaining
	} else {
		delete(r.socketsByUserID, userID)
	}
}

func (r *registry) countSockets() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	socketCount := 0
	for _, sockets := range r.socketsByUserID {
		socketCount += len(sockets)
	}
	return socketCount
}

// dispatchSignal never blocks on a socket.
func (r *registry) dispatchSignal(signal *Signal) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, userID := range signal.UserIDs {
		for _, socket := range r.socketsByUserID[userID] {
			socket.receiveSignal(signal)
		}
	}
}
