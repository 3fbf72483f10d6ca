package export

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"

	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

const (
	formatVersion = 1
	bufferSize    = 64 << 10
)

// writeDocument holds one item in memory at a time. A bufio.Writer keeps its first error, which
// the next Encode or the final Flush returns.
func writeDocument(ctx context.Context, p *platform.Platform, account *user.User, output io.Writer) error {
	buffer := bufio.NewWriterSize(output, bufferSize)
	encoder := json.NewEncoder(buffer)
	encoder.SetEscapeHTML(false)

	fmt.Fprintf(buffer, `{"formatVersion":%d,"exportedAt":%d,"profile":`, formatVersion, p.Clock.Now().UnixMilli())
	if err := encoder.Encode(p.Users.BuildProfile(account)); err != nil {
		return fmt.Errorf("export profile: %w", err)
	}
	for _, section := range p.UserData.ExportSections {
		fmt.Fprintf(buffer, ",%q:[\n", section.Name)
		separator := ""
		err := section.Export(p.DB.WithContext(ctx), account.ID, func(item any) error {
			fmt.Fprint(buffer, separator)
			separator = ","
			return encoder.Encode(item)
		})
		if err != nil {
			return fmt.Errorf("export %s: %w", section.Name, err)
		}
		fmt.Fprint(buffer, "]")
	}
	fmt.Fprint(buffer, "}\n")
	return buffer.Flush()
}
