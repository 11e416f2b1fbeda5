package job

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/db"
	"zanat/server/internal/session"
	"zanat/server/referencedata"
)

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// NewPoint returns the point of optional coordinates, rounded to 5 decimals (about 1 m), or nil.
// The rounding also keeps values such as 1e-300 from underflowing in PostgreSQL.
func NewPoint(lat, lng *float64) *Point {
	if lat == nil || lng == nil {
		return nil
	}
	const scale = 1e5
	return &Point{Lat: math.Round(*lat*scale) / scale, Lng: math.Round(*lng*scale) / scale}
}

func getCityCentre(cityID int) Point {
	city := referencedata.Cities[cityID-1]
	return Point{Lat: city.Lat, Lng: city.Lng}
}

// Viewer holds everything about the caller that changes how a job is presented or ranked.
type Viewer struct {
	UserID uuid.UUID
	Now    time.Time
	// Profile is the zero value before the caller's first save.
	Profile        db.SeekerProfile
	DevicePosition *Point
}

// LoadViewer returns the caller as a Viewer. devicePosition may be nil.
func LoadViewer(ctx context.Context, queries *db.Queries, now time.Time, devicePosition *Point) (Viewer, error) {
	userID := session.GetUserID(ctx)
	profile, err := queries.GetSeekerProfile(ctx, userID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Viewer{}, fmt.Errorf("get viewer profile: %w", err)
	}
	return Viewer{UserID: userID, Now: now, Profile: profile, DevicePosition: devicePosition}, nil
}

// GetOrigin returns where distances start: the device position, else the profile city's centre, else nil.
func (v Viewer) GetOrigin() *Point {
	if v.DevicePosition != nil || v.Profile.CityID == 0 {
		return v.DevicePosition
	}
	return new(getCityCentre(v.Profile.CityID))
}
