// Command referencejson prints the reference data as the JSON file that the app bundles.
package main

import (
	"encoding/json"
	"log"
	"os"

	"zanat/server/referencedata"
)

func main() {
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetIndent("", "  ")
	err := encoder.Encode(map[string]any{
		"cities":         referencedata.Cities,
		"trades":         referencedata.Trades,
		"synonym_groups": referencedata.SynonymGroups,
	})
	if err != nil {
		log.Fatalf("encode reference data: %v", err)
	}
}
