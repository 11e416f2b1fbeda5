package testmedia

import (
	"fmt"
	"path/filepath"
	"runtime"
)

const artworkCountPerTrade = 3

// artworkPrefixes is in the order of the trade ids.
var artworkPrefixes = []string{
	"restaurant", "cafe", "retail", "delivery", "hotel", "beauty", "construction", "warehouse", "call-centre", "office",
}

// ListArtworkNames returns the names of the app's covers for a trade, such as "hotel-1".
func ListArtworkNames(tradeID int) []string {
	names := make([]string, artworkCountPerTrade)
	for index := range names {
		names[index] = fmt.Sprintf("%s-%d", artworkPrefixes[tradeID-1], index+1)
	}
	return names
}

// GetArtworkPath returns the path of one of the app's covers, in the repository that this package was built from.
func GetArtworkPath(name string) string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "../../../mobile/assets/trades", name+".webp")
}
