package userdata

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RegisterExportQuery adds the array name to the export, with one object per row of query. The
// column names are the keys, and the parameter $1 is the user id. The SQL function epoch_ms
// converts a timestamptz to the API's time format.
func (r *Registry) RegisterExportQuery(name, query string) {
	r.RegisterExportSection(name, ExportJSONColumn("SELECT row_to_json(item) FROM ("+query+") item"))
}

// ExportJSONColumn exports the one JSON column of query, whose parameter $1 is the user id.
func ExportJSONColumn(query string) ExportFunc {
	return func(db *gorm.DB, userID uuid.UUID, writeItem func(item any) error) error {
		rows, err := db.Raw(query, userID).Rows()
		if err != nil {
			return fmt.Errorf("query rows: %w", err)
		}
		defer rows.Close()
		for rows.Next() {
			var item []byte
			if err := rows.Scan(&item); err != nil {
				return fmt.Errorf("scan row: %w", err)
			}
			if err := writeItem(json.RawMessage(item)); err != nil {
				return err
			}
		}
		return rows.Err()
	}
}
